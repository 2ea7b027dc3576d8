import { endOfEvent, links, postApi, shorten, type Post } from '@estate/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { AddToCalendar } from '@/components/shared/AddToCalendar';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { corners, space } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { usePostMark } from '@/hooks/usePosts';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';
import { readWritten } from '@/lib/feed/format';
import { formatMoment, formatWindow } from '@/lib/time/format';
import { isAhead } from '@/lib/time/wall-clock';

/** An event's time and place, and who is going. */
export function EventPanel({ post, detail }: { post: Post; detail: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  useClock();
  const go = usePostMark(postApi.go);
  const { id, startsAt, endsAt, place, going, goingCount } = post;
  if (!startsAt) return place ? <Fact icon={MapPin} text={place} /> : null;

  const to = new Date(endOfEvent(Date.parse(startsAt), endsAt ? Date.parse(endsAt) : null)).toISOString();
  const isComing = isAhead(to);
  return (
    <Column gap="xs" style={styles.panel}>
      <Row>
        <Column grow gap="xs">
          <Fact
            icon={CalendarDays}
            color="main"
            text={endsAt ? formatWindow({ from: startsAt, to: endsAt }) : formatMoment(startsAt)}
          />
          {place ? <Fact icon={MapPin} text={place} /> : null}
        </Column>
        <Column align="center">
          {isComing && (
            <ChoiceChip
              role="checkbox"
              icon={going ? Check : undefined}
              label={t('feed.going')}
              chosen={going}
              onPress={() => go.run({ id, going: !going })}
            />
          )}
          {goingCount > 0 && (
            <AppText kind="meta" color="second">
              {t('feed.goingCount', { count: goingCount })}
            </AppText>
          )}
        </Column>
      </Row>
      {isComing && (detail || going) && (
        <AddToCalendar
          compact
          id={id}
          title={shorten(readWritten(post).text.split('\n')[0] ?? '', 80)}
          place={place}
          window={{ from: startsAt, to }}
          link={links.post(id)}
        />
      )}
    </Column>
  );
}

const sheets = themed((palette) => ({
  panel: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.md,
    backgroundColor: palette.sunken,
  },
}));
