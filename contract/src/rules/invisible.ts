// Characters that draw nothing: zero-width spaces, fillers, direction marks and control codes. NUL is left for
// the check that refuses it.
const INVISIBLE = String.raw`[\p{Default_Ignorable_Code_Point}\u2800\x01-\x08\x0e-\x1f\x7f-\x9f]`;

const EMOJI = String.raw`\p{Extended_Pictographic}`;
/** From Arabic to Myanmar, which takes in the scripts of India, and then Khmer. */
const JOINING = String.raw`[\u0620-\u109f\u1780-\u17ff]`;

/** The places where such a character changes how its neighbours are drawn. */
const NEEDED = [
  // The flags of England, Scotland and Wales.
  String.raw`\u{1f3f4}[\u{e0061}-\u{e007a}]{5}\u{e007f}`,
  String.raw`${EMOJI}[\ufe0e\ufe0f\u{1f3fb}-\u{1f3ff}]?(?:\u200d(?=${EMOJI}))?`,
  // A keycap.
  String.raw`[#*\d]\ufe0f\u20e3`,
  String.raw`${JOINING}[\u200c\u200d](?=${JOINING})`,
  // A half letter that ends a word, as in Malayalam.
  String.raw`(?=\p{M})${JOINING}\u200d`,
  // The variant of a Chinese character or a Mongolian letter.
  String.raw`\p{Ideographic}[\ufe00-\ufe02\u{e0100}-\u{e01ef}]`,
  String.raw`[\u1820-\u18aa][\u180b-\u180f]`,
];

const NEEDED_OR_INVISIBLE = new RegExp(`(${NEEDED.join('|')})|${INVISIBLE}`, 'gu');
const VISIBLE = new RegExp(String.raw`(?!${INVISIBLE})\S`, 'u');

/** Drops what could make one name pass for another. Joiners that a script or an emoji needs stay. */
export function dropInvisible(text: string): string {
  return text.replace(NEEDED_OR_INVISIBLE, '$1');
}

/** Whether a reader would see nothing at all. */
export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}
