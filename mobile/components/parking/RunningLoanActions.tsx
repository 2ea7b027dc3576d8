import { chatApi, loanApi, type Loan } from '@estate/contract';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { useWrite } from '@/hooks/useApi';
import { useOpenChat } from '@/hooks/useChat';
import { useResident } from '@/hooks/useMe';
import { useParkingRequests } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { formatName, formatAmount } from '@/lib/i18n/format';
import { formatMoment } from '@/lib/time/format';
import { toWallTime, wall } from '@/lib/time/wall-clock';
import { confirm } from '@/lib/utils/confirm';
import { showToast } from '@/lib/utils/toast';
import { Alternatives } from './Alternatives';
import { EndPicker } from './EndPicker';

function MoreTime({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const ask = useWrite(loanApi.askForMore);
  const asked = useParkingRequests({ box: 'sent', offerId: loan.offerId }).items.find(
    ({ extendsLoanId }) => extendsLoanId === loan.id,
  );
  const [isPicking, setIsPicking] = useState(false);

  function send(to: string): Promise<void> {
    return ask.run({ id: loan.id, to }, ({ status }) => {
      setIsPicking(false);
      showToast(t(status === 'fulfilled' ? 'loan.extended' : 'parkingRequest.sent'));
    });
  }

  if (!isPicking) {
    return (
      <>
        {asked && <Callout text={t('loan.moreAsked', { until: formatMoment(asked.to) })} />}
        <ActionButton
          compact
          look="outlined"
          label={t('loan.askForMore')}
          onPress={() => setIsPicking(true)}
        />
      </>
    );
  }
  return (
    <EndPicker
      label={t('loan.keepUntil')}
      initial={toWallTime(wall(loan.to).add(1, 'hour'))}
      action={t('parkingRequest.send')}
      busy={ask.pending}
      onPick={send}
      onCancel={() => setIsPicking(false)}
    >
      {loan.pricePerDayMinor !== null && (
        <AppText kind="fact" color="second">
          {t('loan.morePrice', { price: formatAmount(loan.pricePerDayMinor, estate) })}
        </AppText>
      )}
    </EndPicker>
  );
}

/** What a borrower can do once the loan has started. */
export function RunningLoanActions({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const end = useWrite(loanApi.endEarly);
  const report = useWrite(loanApi.reportOccupied);
  const openChat = useOpenChat();
  const message = useWrite(chatApi.send);
  // The car needs another spot whether or not the message gets through.
  const [isOccupied, setOccupied] = useState(false);
  const [reported, setReported] = useState(false);
  const name = formatName(loan.owner);

  async function endEarly(): Promise<void> {
    if (
      await confirm({
        title: t('loan.endTitle'),
        body: t('loan.endBody', { name }),
        action: t('loan.endEarly'),
      })
    )
      await end.run({ id: loan.id });
  }

  function reportOccupied(): Promise<void> {
    setOccupied(true);
    const body = t('loan.occupiedMessage', { label: loan.spotLabel });
    // The notice reaches every owner at once, and the message starts the talk about it.
    return report.run({ id: loan.id }, () =>
      openChat.run({ memberIds: [loan.owner.id], parkingOfferId: loan.offerId }, ({ id }) =>
        message.run({ id, body }, () => setReported(true)),
      ),
    );
  }

  return (
    <>
      <Column gap="sm">
        <MoreTime loan={loan} />
        <ActionButton
          compact
          look="outlined"
          label={t('loan.endEarly')}
          busy={end.pending}
          onPress={endEarly}
        />
        {reported ? (
          <Callout accent="success" text={t('loan.occupiedSent', { name })} />
        ) : (
          <ActionButton
            compact
            look="quiet"
            label={t(isOccupied ? 'loan.tellOwner' : 'loan.occupied')}
            busy={report.pending || openChat.pending || message.pending}
            onPress={reportOccupied}
          />
        )}
      </Column>
      {isOccupied && (
        <Alternatives
          need={{ ...loan, anotherCar: true }}
          fellThrough={({ spot }) => spot.id === loan.spot.id}
        />
      )}
    </>
  );
}
