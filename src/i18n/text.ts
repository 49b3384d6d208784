export const DETAIL_SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';

/** Joins the parts that are present: "Mar 9 · 1 adult". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Keeps joined details from wrapping between a count and its noun, as in "11h 25m · 1 stop". */
export function bindCountsToNouns(text: string): string {
  return text.replace(/( · \d+) /g, `$1${NO_BREAK_SPACE}`);
}

/** Lets a long address wrap before its "@" instead of inside a word. Not for text that can be copied. */
export function formatEmailAddress(address: string): string {
  return address.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

export function formatFlightNumber({ carrier, number }: { carrier: string; number: number }): string {
  return `${carrier} ${number}`;
}
