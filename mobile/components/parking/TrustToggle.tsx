import { spotApi, type Person } from '@estate/contract';
import type { ReactNode } from 'react';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useWrite } from '@/hooks/useApi';
import { useOwnSpots } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';

/** For a spot's owners. It shows nothing once the spot is no longer theirs. */
export function TrustToggle({ spotId, person }: { spotId: string; person: Person }): ReactNode {
  const { t } = useTranslation();
  const spot = useOwnSpots().data?.items.find((each) => each.id === spotId);
  const trust = useWrite(spotApi.trust);
  const distrust = useWrite(spotApi.distrust);
  if (!spot || !person.active) return null;
  return (
    <ToggleRow
      label={t('loan.alwaysAccept', { name: formatName(person) })}
      hint={t('spot.trusted.hint')}
      value={spot.trusted.some((each) => each.id === person.id)}
      onChange={(value) => (value ? trust : distrust).run({ id: spotId, userId: person.id })}
    />
  );
}
