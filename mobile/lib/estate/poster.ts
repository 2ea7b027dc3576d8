import { directionOf, groupCode } from '@estate/contract';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { toString as drawQrCode } from 'qrcode';
import { currentLanguage } from '@/lib/i18n/locale';

interface PosterFacts {
  estate: string;
  joinCode: string;
  link: string;
}

// Black on white, which any printer can do. The sizes leave room for the longest name and address.
const STYLE = `
  @page { size: A4; margin: 15mm }
  .poster { max-width: 180mm; margin: auto; color: #000; font: 15pt/1.3 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
  .poster h1 { margin: 4mm 0 0; font-size: 40pt; line-height: 1.1 }
  .poster h1.long { font-size: 24pt }
  .poster p { margin: 3mm 0 }
  .poster svg { display: block; width: 105mm; margin: auto }
  .poster .code { margin: 0; font: 700 32pt ui-monospace, monospace; letter-spacing: 2pt }
  .poster ol { display: inline-block; margin: 5mm 0 0; font-size: 17pt; text-align: start }
  .poster li { margin-top: 3mm }
`;

const LONG_NAME = 30;

/** One A4 page for the notice board, as HTML. */
export async function drawPoster({ estate, joinCode, link }: PosterFacts): Promise<string> {
  const words = t('poster', { returnObjects: true, host: new URL(link).host });
  const steps = [words.scan, words.ask, words.enter].map((step) => `<li>${escapeHtml(step)}</li>`);
  return `<style>${STYLE}</style>
    <div class="poster" lang="${currentLanguage()}" dir="${directionOf(currentLanguage())}">
      <h1 dir="auto" class="${estate.length > LONG_NAME ? 'long' : ''}">${escapeHtml(estate)}</h1>
      <p>${escapeHtml(words.lead)}</p>
      ${await drawQrCode(link, { type: 'svg' })}
      <p>${escapeHtml(words.noCamera)}</p>
      <p class="code" dir="ltr">${escapeHtml(groupCode(joinCode))}</p>
      <ol>${steps.join('')}</ol>
    </div>`;
}
