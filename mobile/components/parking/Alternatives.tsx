import type { Offer, TimeWindow } from '@estate/contract';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { useClock } from '@/hooks/useClock';
import { useOffers } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { askForSpot } from './ask-for-spot';
import { OfferCard } from './OfferCard';

const MOST_SHOWN = 3;

interface AlternativesProps {
  need: TimeWindow & { anotherCar: boolean };
  /** Whether an offer is of the spot that fell through. Its label cannot tell, since garages share labels. */
  fellThrough(offer: Offer): boolean;
  /** False where the neighbours have been asked already. */
  offersToAsk?: boolean;
}

export function Alternatives({
  need: { from, to, anotherCar },
  fellThrough,
  offersToAsk = true,
}: AlternativesProps): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { items, query } = useOffers({ from, to });
  const others = items
    .filter((offer) => !fellThrough(offer) || offer.match === 'partial')
    .slice(0, MOST_SHOWN);
  return (
    <Section title={t('parking.alternatives')}>
      <Loaded query={query} inset={false}>
        {() => (
          <>
            {others.length === 0 && <AppText color="faint">{t('parking.nothingElse')}</AppText>}
            {others.map((offer) => (
              <OfferCard key={offer.id} offer={offer} sought={{ from, to, anotherCar }} />
            ))}
          </>
        )}
      </Loaded>
      {offersToAsk && (
        <ActionButton
          compact
          look="outlined"
          label={t('parking.askEveryone')}
          onPress={() => askForSpot({ from, to, anotherCar })}
        />
      )}
    </Section>
  );
}
