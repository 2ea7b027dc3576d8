import type { Building, Phase } from '@estate/contract';

export function phaseNameOf({ phaseId }: Pick<Building, 'phaseId'>, phases: Phase[]): string | undefined {
  return phases.find(({ id }) => id === phaseId)?.name;
}
