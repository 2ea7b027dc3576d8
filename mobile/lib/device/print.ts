import { printAsync } from 'expo-print';

/** A4, in points. */
const PAPER = { width: 595, height: 842 };

/** Opens the system's print sheet, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html: `<!doctype html><meta charset="utf-8">${html}`, ...PAPER }).catch(
    (error: Error & { code?: string }) => {
      // iOS rejects when its sheet is closed without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    },
  );
}
