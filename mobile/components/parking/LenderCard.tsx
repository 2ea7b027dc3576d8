import { limits, spotApi } from '@estate/contract';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useWrite } from '@/hooks/useApi';
import { useLender } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';

/** What lending has come to, with no ranking, and an owner's choice whether to be asked. */
export function LenderCard({ hasSpot }: { hasSpot: boolean }): ReactNode {
  const { t } = useTranslation();
  const lender = useLender().data;
  const set = useWrite(spotApi.setLender);
  if (!lender || (!hasSpot && lender.estateLoans === 0)) return null;
  const { askMe, neighboursHelped, estateLoans } = lender;
  return (
    <Card>
      {neighboursHelped > 0 && (
        <Fact icon={HeartHandshake} color="brand" text={t('parking.helped', { count: neighboursHelped })} />
      )}
      {estateLoans > 0 && <Fact icon={Users} text={t('parking.estateLoans', { count: estateLoans })} />}
      {hasSpot && (
        <ToggleRow
          label={t('parking.askMe')}
          hint={t('parking.askMeHint', { count: limits.asksPerDay })}
          value={askMe}
          onChange={(value) => set.run({ askMe: value })}
        />
      )}
    </Card>
  );
}
