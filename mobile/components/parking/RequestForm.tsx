import { links, parkingRequestApi, type Offer, type TimeWindow } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useEstateNow } from '@/hooks/useMe';
import { asWallWindow, presetWindow, suggestedWindows } from '@/lib/parking/presets';
import { formatWindow } from '@/lib/time/format';
import { FormWindow } from './WindowPicker';

interface RequestFormProps {
  /** Without one, the request is open to all owners. */
  offer?: Offer;
  /** The time that was searched for. */
  wanted?: TimeWindow;
}

export function RequestForm({ offer, wanted }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const ask = useWrite(parkingRequestApi.create);
  const suggestions = offer ? suggestedWindows(offer, now) : [];
  const form = useDraftedForm({
    schema: parkingRequestApi.create.input,
    defaults: {
      ...asWallWindow(wanted ?? suggestions[0] ?? presetWindow('tomorrow', now)),
      note: '',
      offerId: offer?.id,
    },
    draftKey: `parking-request:${offer?.id}:${wanted?.from}:${wanted?.to}`,
  });

  const send = form.submit(async (request, clientId) => {
    const { id, loanId } = await ask.send({ ...request, clientId });
    router.replace(loanId ? links.loan(loanId) : links.parkingRequest(id));
  });

  const freeTimes = ({
    value,
    onChange,
  }: {
    value: TimeWindow;
    onChange(window: TimeWindow): void;
  }): ReactNode =>
    suggestions.map((window) => (
      <ChoiceChip
        key={window.from + window.to}
        label={formatWindow(window, now)}
        chosen={window.from === value.from && window.to === value.to}
        onPress={() => onChange(window)}
      />
    ));
  const audience = offer
    ? t(offer.instant ? 'parkingRequest.instantHint' : 'parkingRequest.aimedHint', {
        name: offer.owner.displayName,
      })
    : t('parkingRequest.openHint');

  return (
    <>
      <ScrollBody>
        <Column gap="xs">
          <AppText kind="title">{t('parking.when')}</AppText>
          <AppText color="second">{audience}</AppText>
        </Column>
        <FormWindow control={form.control} shortcuts={offer && freeTimes} />
        {!offer?.instant && (
          <FormText
            control={form.control}
            name="note"
            label={t('parkingRequest.note')}
            placeholder={t('parkingRequest.notePlaceholder')}
            multiline
          />
        )}
      </ScrollBody>
      <SubmitBar
        form={form}
        label={t(offer?.instant ? 'offer.book' : 'parkingRequest.send')}
        onPress={send}
      />
    </>
  );
}
