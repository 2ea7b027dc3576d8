import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { corners, space } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';
import { Card } from './Card';
import { Column } from './Flex';
import { AppIcon, type IconShape } from './AppIcon';
import { CountPill } from './Tag';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

export interface ListRowProps {
  label: string;
  detail?: string | null;
  icon?: IconShape;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  count?: number;
  destructive?: boolean;
  onPress?(): unknown;
}

export function ListRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  count = 0,
  destructive,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles(sheets);
  const content = (
    <>
      {icon ? <AppIcon shape={icon} color={destructive ? 'danger' : 'second'} /> : leading}
      <Column grow>
        <AppText color={destructive ? 'danger' : 'main'}>{label}</AppText>
        {detail ? (
          <AppText kind="fact" color="faint">
            {detail}
          </AppText>
        ) : null}
      </Column>
      <CountPill count={count} />
      {trailing === undefined
        ? onPress && !destructive && <AppIcon shape={ChevronRight} size={18} color="faint" />
        : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  );
}

/** A menu section: a label in capitals above a card of rows. Nothing, where it has no rows. */
export function ListGroup({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  const styles = useStyles(sheets);
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      {label ? (
        <AppText kind="overline" color="faint">
          {label}
        </AppText>
      ) : null}
      <Card flush style={styles.group}>
        {Children.map(rows, (row, at) => (
          <View style={at > 0 && styles.divided}>{row}</View>
        ))}
      </Card>
    </Column>
  );
}

const sheets = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  group: { borderRadius: corners.lg },
  divided: { borderTopWidth: 1, borderTopColor: palette.divider },
}));
