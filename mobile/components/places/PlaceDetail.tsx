import { formatPosition, MOST_STARS, placeApi, type Place } from '@estate/contract';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { goBack } from '@/components/layout/Headers';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/AppIcon';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { useRating } from '@/hooks/usePlaces';
import { useTranslation } from '@/lib/i18n';
import { formatRating, formatPlaceLocation } from '@/lib/places/format';
import { confirm } from '@/lib/utils/confirm';
import { CategoryDisc } from './CategoryDisc';

const STARS = Array.from({ length: MOST_STARS }, (_, at) => at + 1);

function StarPicker({ place: { id, myStars } }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const rate = useRating();
  return (
    <Row role="radiogroup" aria-label={t('places.yourRating')} gap="xs">
      {STARS.map((stars) => {
        const lit = stars <= (myStars ?? 0);
        return (
          <Tappable
            key={stars}
            role="radio"
            aria-label={t('places.stars', { count: stars })}
            aria-checked={stars === myStars}
            // Two ratings on their way could arrive in either order.
            disabled={rate.pending}
            onPress={() => rate.run({ id, stars })}
          >
            <AppIcon shape={Star} size={34} color={lit ? 'brand' : 'faint'} filled={lit} />
          </Tappable>
        );
      })}
    </Row>
  );
}

export function PlaceDetail({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { user, estate, isAdmin } = useResident();
  const remove = useWrite(placeApi.remove);
  const { id, name, category, creatorId, ratingCount } = place;

  async function askAndRemove(): Promise<void> {
    const question = {
      title: t('places.removeTitle', { name }),
      body: t('places.removeBody'),
      action: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await remove.run({ id }, () => goBack('/places'));
  }

  return (
    <ScrollBody>
      <Row gap="md">
        <CategoryDisc category={category} />
        <Column grow gap="xs">
          <AppText kind="title">{name}</AppText>
          <AppText color="second">{formatPlaceLocation(place, estate)}</AppText>
        </Column>
      </Row>
      <ActionButton
        compact
        look="outlined"
        icon={MapIcon}
        label={t('places.showOnMap')}
        onPress={() => router.push({ pathname: '/places', params: { show: id, at: formatPosition(place) } })}
      />
      <Card>
        <Row>
          <AppIcon shape={Star} size={24} color="coral" filled={ratingCount > 0} />
          <AppText kind="lead" aria-live="polite">
            {formatRating(place)}
          </AppText>
        </Row>
      </Card>
      <Section title={t('places.yourRating')}>
        <StarPicker place={place} />
        <AppText kind="fact" color="faint">
          {t('places.ratingHint')}
        </AppText>
      </Section>
      {(isAdmin || creatorId === user.id) && (
        <Column gap="sm">
          <ActionButton
            compact
            look="outlined"
            label={t('places.edit')}
            onPress={() => router.push({ pathname: '/places/edit', params: { id } })}
          />
          <ActionButton
            compact
            look="danger"
            label={t('places.remove')}
            busy={remove.pending}
            onPress={askAndRemove}
          />
        </Column>
      )}
    </ScrollBody>
  );
}
