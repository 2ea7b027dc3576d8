import { metresBetween, type Place, type Position } from '@estate/contract';
import { t } from 'i18next';
import { formatNumber, formatFacts } from '@/lib/i18n/format';

export function formatDistance(metres: number): string {
  if (Math.round(metres) < 1000) return t('places.metres', { distance: Math.round(metres) });
  return t('places.kilometres', {
    distance: formatNumber(Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0))),
  });
}

export function formatPlaceLocation(place: Place, estate: Position): string {
  const distance = formatDistance(metresBetween(estate, place));
  return formatFacts([t(`places.categories.${place.category}`), t('places.fromEstate', { distance })]);
}

export function formatRating({ averageRating, ratingCount }: Place): string {
  if (averageRating === null) return t('places.unrated');
  return t('places.average', {
    average: formatNumber(Number(averageRating.toFixed(1)), 1),
    count: ratingCount,
  });
}

export function formatPin({ name, category }: Place): string {
  return t('places.pin', { name, category: t(`places.categories.${category}`) });
}
