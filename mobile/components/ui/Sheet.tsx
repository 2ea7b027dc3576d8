import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, space } from '@/constants/theme';
import { usePalette } from '@/lib/theme';
import { SheetTitle, type SheetProps } from './SheetTitle';

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} {...props} />;
}

/** Its content is drawn at the root, outside the screen's own contexts. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { card, outline } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);

  useEffect(() => {
    // An open keyboard would cover the sheet.
    Keyboard.dismiss();
    sheet.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      topInset={top + space.xxl}
      onDismiss={onClose}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: card, borderRadius: corners.xxl }}
      handleIndicatorStyle={{ backgroundColor: outline }}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + space.lg }}>
        <SheetTitle title={title} onClose={onClose} />
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
