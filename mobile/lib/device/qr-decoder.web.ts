/** Points expo-camera's decoder at our own copy of its WebAssembly, in place of a CDN's. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/${name}` } });
}
