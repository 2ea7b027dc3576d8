import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { corners } from '@/constants/theme';
import { prepareQrDecoder } from '@/lib/device/qr-decoder';
import { OutdatedApp } from '@/lib/i18n/failures';
import { usePalette } from '@/lib/theme';
import { showFailure } from '@/lib/utils/toast';

interface CodeScannerProps {
  /** Called many times a second while a code is in view. */
  onScan(text: string): void;
  /** Permission was denied, or there is no camera. */
  onUnavailable(): void;
}

export function CodeScanner({ onScan, onUnavailable }: CodeScannerProps): ReactNode {
  const { black } = usePalette();
  const [, askPermission] = useCameraPermissions({ get: false });
  const [ready, setReady] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    Promise.all([askPermission(), prepareQrDecoder()]).then(
      ([{ granted }]) => (granted ? setReady(true) : giveUp()),
      (error: unknown) => {
        if (error instanceof OutdatedApp) showFailure(error);
        giveUp();
      },
    );
  }, [askPermission]);

  return (
    <View style={{ aspectRatio: 1, borderRadius: corners.xxl, overflow: 'hidden', backgroundColor: black }}>
      {ready && (
        <CameraView
          style={{ flex: 1 }}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={onUnavailable}
        />
      )}
    </View>
  );
}
