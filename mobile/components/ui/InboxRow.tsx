import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corners, space } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';
import { Column, Row } from './Flex';
import { CountPill } from './Tag';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

interface InboxRowProps {
  avatar: ReactNode;
  title: string;
  context?: string | null;
  preview: string;
  /** The preview says that something failed. */
  failed?: boolean;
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
  failed,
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
          <AppText kind="label" style={styles.title}>
            {title}
          </AppText>
          <AppText kind="meta" color="second" style={styles.time}>
            {time}
          </AppText>
        </Row>
        {context ? (
          <AppText kind="meta" color="brand" numberOfLines={1}>
            {context}
          </AppText>
        ) : null}
        {preview ? (
          <AppText kind="small" color={failed ? 'danger' : 'second'} numberOfLines={2}>
            {preview}
          </AppText>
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

const sheets = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  unread: { backgroundColor: palette.brandTint },
  heading: { rowGap: 0 },
  // A long date or large text sends the time below, and does not squeeze the title.
  title: { flexGrow: 1, flexBasis: '65%' },
  time: { flexShrink: 0, marginTop: 2 },
  dot: { width: 10, height: 10, borderRadius: corners.pill, backgroundColor: palette.brandFill },
}));
