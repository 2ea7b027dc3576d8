import { loanApi, type Loan, type Person } from '@estate/contract';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { ContactButton } from '@/components/shared/ContactButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { Row } from '@/components/ui/Flex';
import { useWrite } from '@/hooks/useApi';
import { useEstateNow, useResident } from '@/hooks/useMe';
import { useOffer } from '@/hooks/useParking';
import { shareText } from '@/lib/device/share';
import { useTranslation } from '@/lib/i18n';
import { formatLoanForGuest } from '@/lib/parking/format';
import { sameTimeAgain } from '@/lib/parking/request-form';
import { wall } from '@/lib/time/wall-clock';
import { askForSpot } from './ask-for-spot';

function AfterwardsButtons({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const thank = useWrite(loanApi.thank);
  const { id, thanked, offerId } = loan;
  const again = sameTimeAgain(loan, now);
  const offer = useOffer(offerId).data;
  // Where that offer is over, the same time goes to all the neighbours.
  const isOffered = offer?.status === 'open' && wall(offer.to).isAfter(wall(again.from));
  return (
    <>
      <ActionButton
        grow
        look="outlined"
        icon={HeartHandshake}
        label={t(thanked ? 'loan.thanked' : 'loan.thank')}
        disabled={thanked}
        busy={thank.pending}
        onPress={() => thank.run({ id })}
      />
      <ActionButton
        grow
        label={t('loan.again')}
        onPress={() => askForSpot({ ...again, offerId: isOffered ? offerId : undefined })}
      />
    </>
  );
}

/** A loan's main action: the guest's directions while it stands, and borrowing again once it is over. */
export function LoanBar({
  loan,
  other,
  isBorrower,
}: {
  loan: Loan;
  other: Person;
  isBorrower: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  if (isBorrower && loan.status === 'finished')
    return (
      <StickyBar>
        <Row>
          <AfterwardsButtons loan={loan} />
        </Row>
      </StickyBar>
    );
  return (
    <StickyBar>
      <Row>
        <ContactButton
          grow
          label={t('parking.contact')}
          disabled={!other.active}
          about={{ memberIds: [other.id], parkingOfferId: loan.offerId }}
        />
        {isBorrower && loan.status === 'confirmed' && (
          <ActionButton
            grow
            label={t('loan.share')}
            onPress={() => shareText(formatLoanForGuest(loan, estate))}
          />
        )}
      </Row>
    </StickyBar>
  );
}
