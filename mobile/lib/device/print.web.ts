const SHEET_ID = 'printed';

const ONLY_THE_SHEET = `<style>
  @media screen { #${SHEET_ID} { display: none } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: #fff !important }
    body > :not(#${SHEET_ID}) { display: none !important }
  }
</style>`;

/** A browser prints only its own page, so the sheet is put there, to show on paper alone. */
export async function printPage(html: string): Promise<void> {
  document.getElementById(SHEET_ID)?.remove();
  const sheet = Object.assign(document.createElement('div'), {
    id: SHEET_ID,
    innerHTML: ONLY_THE_SHEET + html,
  });
  document.body.append(sheet);
  window.print();
  // A phone's browser returns before it has printed, so the sheet stays until the app is next used.
  addEventListener('pointerdown', () => sheet.remove(), { once: true });
}
