import { offerApi, type Offer, type TimeWindow } from '@estate/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Flex';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { AppText } from '@/components/ui/AppText';
import { useResource, useWrite } from '@/hooks/useApi';
import { useEstateNow } from '@/hooks/useMe';
import { useLoans, useParkingRequests, useRestOfSpot } from '@/hooks/useParking';
import { formatConsequences } from '@/lib/parking/consequences';
import { asWallWindow } from '@/lib/parking/presets';
import { isAhead } from '@/lib/time/wall-clock';
import { formatDay, formatMoment } from '@/lib/time/format';
import { confirm } from '@/lib/utils/confirm';
import { showToast } from '@/lib/utils/toast';
import { EndPicker } from './EndPicker';
import { LoanRow } from './LoanRow';
import { RequestCard } from './RequestCard';

interface PartProps {
  offer: Offer;
  /** Says what taking back this time would do. */
  consequencesOf(window: TimeWindow): string;
}

const DAYS_AT_FIRST = 10;

function WeeklyDays({ offer: { id }, consequencesOf }: PartProps): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const days = useResource(offerApi.days, { id }).data?.items ?? [];
  const skip = useWrite(offerApi.skipDay);
  const [showsAll, setShowsAll] = useState(false);

  async function toggle({
    date,
    skipped,
    ...window
  }: TimeWindow & { date: string; skipped: boolean }): Promise<void> {
    const question = {
      title: t('offer.skipTitle', { day: formatDay(date, now) }),
      body: consequencesOf(window),
      action: t('offer.skip'),
    };
    if (skipped || (await confirm(question))) await skip.run({ id, date, skipped: !skipped });
  }

  return (
    <Section title={t('offer.days')}>
      <AppText kind="fact" color="faint">
        {t('offer.daysHint')}
      </AppText>
      <ChipGroup label={t('offer.days')}>
        {days.slice(0, showsAll ? undefined : DAYS_AT_FIRST).map((day) => (
          <ChoiceChip
            key={day.date}
            role="checkbox"
            label={formatDay(day.date, now)}
            chosen={!day.skipped}
            onPress={() => toggle(day)}
          />
        ))}
        {!showsAll && days.length > DAYS_AT_FIRST && (
          <ChoiceChip role="button" label={t('common.showMore')} onPress={() => setShowsAll(true)} />
        )}
      </ChipGroup>
    </Section>
  );
}

function Ending({ offer, consequencesOf }: PartProps): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const shorten = useWrite(offerApi.shorten);
  const withdraw = useWrite(offerApi.withdraw);
  const [isPicking, setIsPicking] = useState(false);
  const { id } = offer;

  async function endSooner(to: string): Promise<void> {
    const body = consequencesOf({ from: to, to: offer.to });
    if (
      await confirm({
        title: t('offer.shortenTitle', { when: formatMoment(to, now) }),
        body,
        action: t('offer.shortenAction'),
      })
    ) {
      await shorten.run({ id, to }, () => setIsPicking(false));
    }
  }

  async function askAndWithdraw(): Promise<void> {
    if (
      await confirm({
        title: t('offer.withdrawTitle'),
        body: consequencesOf(offer),
        action: t('offer.withdraw'),
        destructive: true,
      })
    ) {
      await withdraw.run({ id }, () => showToast(t('offer.withdrawn')));
    }
  }

  if (isPicking) {
    return (
      <EndPicker
        label={t('offer.newEnd')}
        initial={asWallWindow(offer).to}
        action={t('common.continue')}
        busy={shorten.pending}
        onPick={endSooner}
        onCancel={() => setIsPicking(false)}
      />
    );
  }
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
        onPress={askAndWithdraw}
      />
    </Row>
  );
}

/** The part of an offer's screen that only its owner sees. */
export function OwnerPanel({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const requests = useParkingRequests({ box: 'received', offerId: offer.id }).items;
  const { items: loans, query } = useLoans(offer.id);
  const isCurrent = offer.status !== 'withdrawn' && isAhead(offer.to);
  // Taking time back names the loans that it cancels, so it waits until they are known.
  const rest = useRestOfSpot(offer);
  const consequencesOf =
    isCurrent && query.data && rest && ((window: TimeWindow) => formatConsequences(window, loans, rest));

  return (
    <>
      {(isCurrent || requests.length > 0) && (
        <Section title={t('offer.requests')}>
          {requests.length === 0 && <AppText color="faint">{t('offer.noRequests')}</AppText>}
          {requests.map((request) => (
            <RequestCard key={request.id} request={request} />
          ))}
        </Section>
      )}
      {loans.length > 0 && (
        <Section title={t('offer.loans')}>
          <ListGroup>
            {loans.map((loan) => (
              <LoanRow key={loan.id} loan={loan} />
            ))}
          </ListGroup>
        </Section>
      )}
      {consequencesOf && offer.weekly && <WeeklyDays offer={offer} consequencesOf={consequencesOf} />}
      {consequencesOf && <Ending offer={offer} consequencesOf={consequencesOf} />}
      {(offer.weekly || !isCurrent) && (
        <ActionButton
          compact
          look="quiet"
          label={t(isCurrent ? 'offer.continue' : 'offer.renew')}
          onPress={() => router.push({ pathname: '/parking/new-offer', params: { after: offer.id } })}
        />
      )}
    </>
  );
}
