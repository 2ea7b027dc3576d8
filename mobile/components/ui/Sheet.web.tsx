import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { COLUMN_WIDTH, corners, space } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';
import { Overlay } from './Overlay';
import { SheetTitle, type SheetProps } from './SheetTitle';

/** In a browser a sheet is a real dialog, which holds the focus and closes on Escape. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles(sheets);
  return (
    <Overlay label={title} place="flex-end" onClose={onClose}>
      <View style={styles.sheet}>
        <SheetTitle title={title} onClose={onClose} />
        <ScrollView>{children}</ScrollView>
      </View>
    </Overlay>
  );
}

const sheets = themed((palette) => ({
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '80%',
    paddingVertical: space.md,
    borderTopLeftRadius: corners.xxl,
    borderTopRightRadius: corners.xxl,
    backgroundColor: palette.card,
  },
}));
