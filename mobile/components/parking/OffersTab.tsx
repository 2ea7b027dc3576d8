import { links, parkingRequestApi, type TimeWindow } from '@estate/contract';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useState, type ReactNode } from 'react';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/Flex';
import { Strip } from '@/components/ui/Strip';
import { useWrite } from '@/hooks/useApi';
import { useDebounced } from '@/hooks/useDebounced';
import { useEstateNow } from '@/hooks/useMe';
import { useOffers, useOwnSpots } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { presetWindow, problemWith } from '@/lib/parking/presets';
import { formatWindow } from '@/lib/time/format';
import { askForSpot } from './ask-for-spot';
import { ChipRow } from './ChipRow';
import { OfferCard } from './OfferCard';
import { LengthChips, PresetChips, WindowFields } from './WindowPicker';

interface OffersTabProps {
  /** Stands above the search. */
  top: ReactNode;
  window: TimeWindow | null;
  onWindow(window: TimeWindow | null): void;
}

function AskEveryone({ window }: { window: TimeWindow }): ReactNode {
  const { t } = useTranslation();
  const ask = useWrite(parkingRequestApi.create);
  return (
    <Callout accent="brand" text={t('parking.noMatch')}>
      <Row wrap>
        <ActionButton
          grow
          compact
          look="outlined"
          label={t('parking.addNote')}
          onPress={() => askForSpot(window)}
        />
        <ActionButton
          grow
          compact
          label={t('parking.askEveryone')}
          busy={ask.pending}
          onPress={() => ask.run(window, ({ id }) => router.push(links.parkingRequest(id)))}
        />
      </Row>
    </Callout>
  );
}

export function OffersTab({ top, window, onWindow }: OffersTabProps): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const [picking, setPicking] = useState(false);
  const settled = useDebounced(window);
  const typed = picking ? settled : window;
  const sought = typed && !problemWith(typed, now) ? typed : undefined;
  const offers = useOffers({ ...sought });
  const hasNoSpot = useOwnSpots().data?.items.length === 0;

  function choose(next: TimeWindow | null, byHand = false): void {
    setPicking(byHand);
    onWindow(next);
  }

  const header = (
    <>
      {top}
      <Column gap="xs">
        <Row gap="xs">
          <AppText kind="section" grow>
            {t('parking.when')}
          </AppText>
          <ChoiceChip
            icon={CalendarClock}
            label={t('parking.pickTimes')}
            chosen={picking}
            onPress={() => choose(window ?? presetWindow('tomorrow', now), true)}
          />
        </Row>
        <ChipRow label={t('parking.when')}>
          <ChoiceChip label={t('parking.anyTime')} chosen={!window} onPress={() => choose(null)} />
          <PresetChips value={picking ? null : window} onChange={choose} />
        </ChipRow>
        {window && picking && <WindowFields value={window} onChange={onWindow} />}
        {window && !picking && (
          <>
            <AppText kind="strong">{formatWindow(window, now)}</AppText>
            <LengthChips value={window} onChange={onWindow} />
          </>
        )}
      </Column>
      {sought && offers.query.isSuccess && offers.items[0]?.match !== 'full' && (
        <AskEveryone window={sought} />
      )}
      {!window && hasNoSpot && (
        <Strip
          icon={SquareParking}
          accent="brand"
          text={t('spot.invitation')}
          onPress={() => router.push('/parking/new-spot')}
        />
      )}
    </>
  );

  return (
    <PagedList
      paged={offers}
      header={header}
      empty={
        !sought && <EmptyView icon={Car} title={t('parking.noOffers')} body={t('parking.noOffersBody')} />
      }
      renderItem={(offer) => <OfferCard offer={offer} sought={sought} />}
    />
  );
}
