export const DETAIL_SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';

const SHORT_MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)';
const UNBREAKABLE_PHRASE_PATTERN = new RegExp(
  [
    String.raw`\b${SHORT_MONTH} \d\d?\b`, // Mar 9
    String.raw`\b\d\d? ${SHORT_MONTH}\b`, // 9 Mar
    String.raw`\b\d+h \d+m\b`, // 1h 25m
    String.raw`(?<![^\s(])\d+ [a-z]`, // 1 bag
    String.raw`···· \w`, // ···· 4242
  ].join('|'),
  'g',
);

/** Joins the parts that are present: "Mar 9 · 1 adult". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Replaces the spaces at which a line must not wrap with no-break spaces. Not for text that can be copied. */
export function preventBadLineBreaks(text: string): string {
  return text
    .replace(/ (?=[·–] )/g, NO_BREAK_SPACE)
    .replace(UNBREAKABLE_PHRASE_PATTERN, phrase => phrase.replace(' ', NO_BREAK_SPACE));
}

/** Lets a long address wrap before its "@" instead of inside a word. Not for text that can be copied. */
export function formatEmailAddress(address: string): string {
  return address.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

export function formatFlightNumber({ carrier, number }: { carrier: string; number: number }): string {
  return `${carrier} ${number}`;
}
