export const DETAIL_SEPARATOR = ' · ';

/** Joins the parts that are present: "Mar 9 · 1 adult". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

export function formatFlightNumber({ carrier, number }: { carrier: string; number: number }): string {
  return `${carrier} ${number}`;
}
