import { links, parkingRequestApi, type Proposal } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatSpotLabel, formatTotal } from '@/lib/parking/format';
import { SpotFacts } from './SpotFacts';

/** Prices that owners have named for a request. Its author may accept one, and an owner take hers back. */
export function Proposals({ proposals, isMine }: { proposals: Proposal[]; isMine: boolean }): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const accept = useWrite(parkingRequestApi.acceptProposal);
  const drop = useWrite(parkingRequestApi.dropProposal);
  return proposals.map(({ id, owner, spot, pricePerDayMinor, totalMinor }) => (
    <Card key={id} testID="proposal">
      <Row>
        <PersonLine person={owner} details={[t('offer.title', { label: formatSpotLabel(spot) })]} />
      </Row>
      <AppText kind="strong">{formatTotal(totalMinor, pricePerDayMinor, estate)}</AppText>
      <SpotFacts spot={spot} />
      <Row>
        <ActionButton
          grow
          compact
          look="outlined"
          label={t(isMine ? 'parkingRequest.decline' : 'parkingRequest.takeBack')}
          onPress={() => drop.run({ id })}
        />
        {isMine && (
          <ActionButton
            grow
            compact
            label={t('parkingRequest.acceptPrice')}
            busy={accept.pending}
            onPress={() => accept.run({ id }, (loan) => router.replace(links.loan(loan.id)))}
          />
        )}
      </Row>
    </Card>
  ));
}
