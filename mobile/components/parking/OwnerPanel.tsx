import { offerApi, type Offer } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { EmailPrompt } from '@/components/auth/EmailPrompt';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { useResource, useWrite } from '@/hooks/useApi';
import { useEstateNow } from '@/hooks/useMe';
import { useLoans, useParkingRequests } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { isLongerThanADay } from '@/lib/parking/offer-form';
import { asWallWindow } from '@/lib/parking/presets';
import { formatDay, formatMoment } from '@/lib/time/format';
import { isAhead, wall } from '@/lib/time/wall-clock';
import { showToast } from '@/lib/utils/toast';
import { EndPicker } from './EndPicker';
import { LoanRows } from './LoanRows';
import { MonthCalendar } from './MonthCalendar';
import { RequestCard } from './RequestCard';

const isCurrent = ({ status, to }: Offer): boolean => status !== 'withdrawn' && isAhead(to);

function DaysToSkip({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const { id } = offer;
  const days = useResource(offerApi.days, { id }).data?.items ?? [];
  const skip = useWrite(offerApi.skipDay);

  function toggleOn(day: Dayjs): { checked: boolean; onPress(): unknown } | undefined {
    const { date, skipped } = days.find((each) => wall(each.date).isSame(day)) ?? {};
    if (!date) return undefined;
    const question = { title: t('offer.skipTitle', { day: formatDay(date, now) }), action: t('offer.skip') };
    return { checked: !skipped, onPress: () => skip.ask(question, { id, date, skipped: !skipped }) };
  }

  return (
    <Section title={t('offer.days')}>
      <AppText kind="fact" color="faint">
        {t('offer.daysHint')}
      </AppText>
      <MonthCalendar offer={offer} actionOn={toggleOn} />
    </Section>
  );
}

function Ending({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const shorten = useWrite(offerApi.shorten);
  const withdraw = useWrite(offerApi.withdraw);
  const [isPicking, setIsPicking] = useState(false);
  const { id } = offer;
  const ifNone = t('offer.cancelsNothing');

  function endAt(to?: string): Promise<void> {
    const title = to ? t('offer.shortenTitle', { when: formatMoment(to, now) }) : t('offer.endNowTitle');
    return shorten.ask({ title, ifNone, action: t('offer.shortenAction') }, { id, to }, () =>
      setIsPicking(false),
    );
  }

  if (isPicking) {
    return (
      <EndPicker
        label={t('offer.newEnd')}
        initial={asWallWindow(offer).to}
        action={t('common.continue')}
        busy={shorten.pending}
        onPick={endAt}
        onCancel={() => setIsPicking(false)}
      >
        <ChoiceChip role="button" label={t('parking.presets.now')} onPress={() => endAt()} />
      </EndPicker>
    );
  }
  const withdrawing = {
    title: t('offer.withdrawTitle'),
    ifNone,
    action: t('offer.withdraw'),
    destructive: true,
  };
  return (
    <Row>
      <ActionButton
        grow
        compact
        look="outlined"
        label={t('offer.shorten')}
        onPress={() => setIsPicking(true)}
      />
      <ActionButton
        grow
        compact
        look="danger"
        label={t('offer.withdraw')}
        busy={withdraw.pending}
        onPress={() => withdraw.ask(withdrawing, { id }, () => showToast(t('offer.withdrawn')))}
      />
    </Row>
  );
}

/** The part of an offer's screen that only its owners see. */
export function OwnerPanel({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { id: offerId } = offer;
  const requests = useParkingRequests({ box: 'received', offerId }).items;
  const loans = useLoans({ offerId }).items;

  return (
    <>
      {requests.length > 0 && (
        <Section title={t('offer.requests')}>
          {requests.map((each) => (
            <RequestCard key={each.id} request={each} />
          ))}
        </Section>
      )}
      {isCurrent(offer) && <EmailPrompt reason="parking" />}
      {loans.length > 0 && (
        <Section title={t('offer.loans')}>
          <LoanRows loans={loans} />
        </Section>
      )}
      {isCurrent(offer) &&
        (offer.weekly ? (
          <DaysToSkip offer={offer} />
        ) : (
          offer.shared && isLongerThanADay(offer) && <MonthCalendar offer={offer} />
        ))}
      {isCurrent(offer) && <Ending offer={offer} />}
    </>
  );
}

/** An owner's main action. An offer that was made for one loan has nothing to edit. */
export function OwnerBar({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { id } = offer;
  if (offer.forOneLoan) return null;
  return (
    <StickyBar>
      {isCurrent(offer) ? (
        <ActionButton
          look="outlined"
          icon={Pencil}
          label={t('offer.edit')}
          onPress={() => router.push({ pathname: '/parking/edit-offer', params: { id } })}
        />
      ) : (
        <ActionButton
          label={t('offer.renew')}
          onPress={() => router.push({ pathname: '/parking/new-offer', params: { after: id } })}
        />
      )}
    </StickyBar>
  );
}
