import { asciiDigits } from './digits';

/** A longer text is no address with a name, and the patterns below would be slow on it. */
const LONGEST_PASTE = 600;

/** Takes off the quotes, the punctuation and the link that may stand around an address. */
function unwrap(text: string): string {
  return text
    .replace(/^[\s"“„«(]+|[\s"“”»).,;:!?。،]+$/g, '')
    .replace(/^'(.*)'$/, '$1')
    .replace(/^mailto: ?([^?]*).*/i, (_, link: string) =>
      link.replace(/%([2-7][\da-f])/gi, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16))),
    )
    .replace(/ ?([@.]) ?/g, '$1');
}

/**
 * The address in what was typed or pasted, such as `Ola Berg <ola@example.org>`. A text with no address, or
 * with two, comes back as it was, so that it is refused and no mail goes to a guess.
 */
export function cleanAddress(typed: string): string {
  if (typed.length > LONGEST_PASTE) return typed;
  const plain = asciiDigits(typed.replace(/[‘’ʼ´]/g, "'").normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
  const [address, ...others] = plain
    .split(/[<>[\]]/)
    .map(unwrap)
    .filter((part) => part.includes('@'));
  return address && others.every((other) => other.toLowerCase() === address.toLowerCase()) ? address : typed;
}
