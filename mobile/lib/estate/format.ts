import type { Building, Phase } from '@estate/contract';

export function phaseNameOf({ phaseId }: Building, phases: Phase[]): string | undefined {
  return phases.find(({ id }) => id === phaseId)?.name;
}
