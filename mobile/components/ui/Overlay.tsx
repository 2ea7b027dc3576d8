import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '@/lib/theme';
import { useSingleTap } from './useSingleTap';

interface OverlayProps {
  label: string;
  place: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** Dims the app behind its content. A tap outside, Escape or Android's Back closes it. */
export function Overlay({ label, place, onClose, children }: OverlayProps): ReactNode {
  const { scrim } = usePalette();
  const tapOutside = useSingleTap(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={{ flex: 1, alignItems: 'center', justifyContent: place, backgroundColor: scrim }}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={tapOutside} />
        {children}
      </View>
    </Modal>
  );
}
