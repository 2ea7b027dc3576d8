import { find } from 'linkifyjs';

export interface FoundLink {
  start: number;
  end: number;
  url: string;
}

/**
 * linkifyjs knows only ASCII's punctuation. These end a link too: quotation marks, dashes, an ellipsis, the
 * punctuation of Arabic, Hindi and Chinese, and direction marks, which could disguise where a link leads.
 */
const ENDS_A_LINK =
  /["«»‹›„“”‚‘–—…،؛؟।\u3001\u3002\u3008-\u3011！（），：；？\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]|’(?![a-z])/g;

/** Chinese and Japanese put no space before a domain. */
const BEFORE_A_DOMAIN = /[\u3040-\u30ff\u4e00-\u9fff](?=[a-z\d-]+[.@])/gi;

/** With no scheme or path, `done.It` is a sentence that lacks a space, and `m.in` is an abbreviation. */
const LIKELY_ADDRESS = /^(https?:\/\/|mailto:|www\.)|^[^:]+(@|\.\w+(:\d+)?[/?#])/i;
const LIKELY_DOMAIN = /^[^:]{3,}\.[^A-Z.]+$/;

/** Web and e-mail addresses. No other scheme is ever a link. */
export function findLinks(text: string): FoundLink[] {
  // Most texts have none, and the library takes a moment to start.
  if (!/[.:][^\s.]/.test(text)) return [];
  const spaced = text
    .replace(ENDS_A_LINK, ' ')
    .replace(/\S+/g, (word) => word.replace(/^[^/]+/, (head) => head.replace(BEFORE_A_DOMAIN, ' ')));
  return find(spaced, { defaultProtocol: 'https' })
    .filter(({ value }) => LIKELY_ADDRESS.test(value) || LIKELY_DOMAIN.test(value))
    .map(({ start, end, href }) => ({ start, end, url: href }));
}
