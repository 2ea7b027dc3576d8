import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corners, space } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';
import { Column, Row } from './Flex';
import { CountPill } from './Tag';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface InboxRowProps {
  avatar: ReactNode;
  title: string;
  context?: string | null;
  preview: string;
  time?: string;
  /** Set while unread: what a screen reader says, and a count to show in place of the dot. */
  unread?: { label: string; count?: number };
  onPress(): void;
}

export function InboxRow({
  avatar,
  title,
  context,
  preview,
  time,
  unread,
  onPress,
}: InboxRowProps): ReactNode {
  const styles = useStyles(sheets);
  return (
    <Tappable onPress={onPress} style={[styles.row, unread && styles.unread]}>
      {avatar}
      <Column grow>
        <Row align="flex-start" wrap style={styles.heading}>
          <Words kind="label" style={styles.title}>
            {title}
          </Words>
          <Words kind="meta" ink="second" style={styles.time}>
            {time}
          </Words>
        </Row>
        {context ? (
          <Words kind="meta" ink="brand" numberOfLines={1}>
            {context}
          </Words>
        ) : null}
        {preview ? (
          <Words kind="small" ink="second" numberOfLines={2}>
            {preview}
          </Words>
        ) : null}
      </Column>
      {unread && (
        <View role="img" aria-label={unread.label}>
          {unread.count ? <CountPill count={unread.count} /> : <View style={styles.dot} />}
        </View>
      )}
    </Tappable>
  );
}

const sheets = themed((hues) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: hues.divider,
    backgroundColor: hues.card,
  },
  unread: { backgroundColor: hues.brandTint },
  heading: { rowGap: 0 },
  // A long date or large text sends the time below, and does not squeeze the title.
  title: { flexGrow: 1, flexBasis: '65%' },
  time: { flexShrink: 0, marginTop: 2 },
  dot: { width: 10, height: 10, borderRadius: corners.pill, backgroundColor: hues.brandFill },
}));
