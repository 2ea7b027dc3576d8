import { links, overlaps, parkingRequestApi, type Offer, type TimeWindow } from '@estate/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText, FormTime, FormToggle } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { AppText } from '@/components/ui/AppText';
import { Fact } from '@/components/ui/Fact';
import { Column } from '@/components/ui/Flex';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useEstateNow, useResident } from '@/hooks/useMe';
import { useLoans, useParkingRequests } from '@/hooks/useParking';
import { useQuote, type Quote } from '@/hooks/useQuote';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { formatDayPrice, formatTotal } from '@/lib/parking/format';
import { presetWindow, suggestedWindows, wallInterval } from '@/lib/parking/presets';
import { canRepeat, requestFormSchema, requestValues } from '@/lib/parking/request-form';
import { formatDay } from '@/lib/time/format';
import { SpotFacts } from './SpotFacts';
import { FormWindow } from './WindowPicker';

interface RequestFormProps {
  /** Without one, the request is open to all owners. */
  offer?: Offer;
  /** The time that was searched for. */
  wanted?: TimeWindow;
  anotherCar: boolean;
}

function Weeks({ weeks }: { weeks: NonNullable<Quote['weeks']> }): ReactNode {
  const { t } = useTranslation();
  const missed = weeks.filter(({ free }) => !free);
  return (
    <Column gap="xs" testID="weeks">
      <Fact
        icon={Check}
        color="success"
        text={t('parkingRequest.weeksAvailable', { count: weeks.length - missed.length })}
      />
      {missed.map(({ from }) => (
        <Fact
          key={from}
          icon={X}
          color="warning"
          text={t('parkingRequest.weekMissed', { day: formatDay(from) })}
        />
      ))}
    </Column>
  );
}

function Price({
  quote,
  pricePerDayMinor,
}: {
  quote: Quote | undefined;
  pricePerDayMinor: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  if (quote && !quote.isAvailable)
    return <Fact icon={X} color="warning" text={t('parkingRequest.notAvailable')} />;
  if (pricePerDayMinor === null) return null;
  return (
    <Column>
      <AppText kind="strong">
        {quote?.totalMinor
          ? formatTotal(quote.totalMinor, pricePerDayMinor, estate)
          : formatDayPrice(pricePerDayMinor, estate)}
      </AppText>
      <AppText kind="fact" color="faint">
        {t('offer.dayRule')}
      </AppText>
    </Column>
  );
}

/** Whether the person already has or wants a spot at some of this time, so that a second car is a real question. */
function useHasOtherNeed(window: TimeWindow): boolean {
  const loans = useLoans().items.filter(({ status }) => status === 'confirmed');
  const requests = useParkingRequests({ box: 'sent' }).items;
  const { user } = useResident();
  const own = [...loans.filter(({ borrower }) => borrower.id === user.id), ...requests];
  return own.some((each) => overlaps(wallInterval(each), wallInterval(window)));
}

export function RequestForm({ offer, wanted, anotherCar: forAnotherCar }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const ask = useWrite(parkingRequestApi.create);
  const suggestions = offer && suggestedWindows(offer, now);
  // The price that is on screen when the button is tapped.
  const shownPrice = useRef(offer?.pricePerDayMinor);
  const [loanId, setLoanId] = useState<string | null>(null);
  const form = useCreateForm({
    kind: 'parking-request',
    schema: requestFormSchema(offer),
    blank: requestValues(wanted ?? suggestions?.[0] ?? presetWindow('tomorrow', now), forAnotherCar, offer),
    draftKey: `parking-request:${offer?.id ?? 'all'}`,
    // What the person has just come to ask for outranks an abandoned draft.
    restore: (values) => ({ ...values, ...wanted, anotherCar: values.anotherCar || forAnotherCar }),
    async send(input, sending) {
      const sent = await ask.send({ ...input, pricePerDayMinor: shownPrice.current }, sending);
      setLoanId(sent.loanId);
      return sent;
    },
  });
  const { control } = form;
  const [from, to, anotherCar, everyWeek, lastDay] = useWatch({
    control,
    name: ['from', 'to', 'anotherCar', 'everyWeek', 'lastDay'],
  });
  const quote = useQuote(offer, { from, to, anotherCar, everyWeek, lastDay });
  const { pricePerDayMinor = null } = quote ?? offer ?? {};
  useEffect(() => void (shownPrice.current = pricePerDayMinor));
  const hasOtherNeed = useHasOtherNeed({ from, to });
  const isInstant = quote?.isInstant ?? offer?.instantForMe;
  const repeats = canRepeat({ from, to }, offer);

  return (
    <>
      <FormBody form={form}>
        <Column gap="xs">
          <AppText kind="title">{t('parking.when')}</AppText>
          <AppText color="second">
            {offer
              ? t(isInstant ? 'parkingRequest.instantHint' : 'parkingRequest.aimedHint', {
                  name: formatName(offer.owner),
                })
              : t('parkingRequest.openHint')}
          </AppText>
          {offer && <SpotFacts spot={offer.spot} />}
        </Column>
        <FormWindow control={control} shortcuts={suggestions} />
        {repeats && (
          <FormToggle
            control={control}
            name="everyWeek"
            label={t('parkingRequest.everyWeek')}
            hint={t('parkingRequest.everyWeekHint')}
          />
        )}
        {repeats && everyWeek && (
          <FormTime control={control} name="lastDay" mode="date" label={t('offerForm.lastDay')} />
        )}
        {quote?.weeks && <Weeks weeks={quote.weeks} />}
        {(hasOtherNeed || anotherCar) && (
          <FormToggle
            control={control}
            name="anotherCar"
            label={t('parkingRequest.anotherCar')}
            hint={t('parkingRequest.anotherCarHint')}
            suggested
          />
        )}
        <FormText
          control={control}
          name="note"
          label={t('parkingRequest.note')}
          placeholder={t('parkingRequest.notePlaceholder')}
          multiline
        />
      </FormBody>
      <FormBar
        form={form}
        label={t(isInstant ? 'offer.book' : 'parkingRequest.send')}
        onSaved={(id) => router.replace(loanId ? links.loan(loanId) : links.parkingRequest(id))}
      >
        {!form.busy && form.phase !== 'saved' && <Price quote={quote} pricePerDayMinor={pricePerDayMinor} />}
      </FormBar>
    </>
  );
}
