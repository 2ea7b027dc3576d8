import { downloadScript } from '@/lib/scripts/download';

/** Points expo-camera's decoder at our own copy of its WebAssembly, in place of a CDN's. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await downloadScript(() => import('barcode-detector'));
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/${name}` } });
}
