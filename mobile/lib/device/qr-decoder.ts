/** A phone decodes QR codes itself. */
export async function prepareQrDecoder(): Promise<void> {}
