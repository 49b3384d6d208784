/** The side of the square view box of `BRAND_MARK_PATHS`. */
export const BRAND_MARK_SIZE = 24;

export const BRAND_MARK_PATHS = [
  { d: 'M2 16C4.5 7.5 11.5 3.2 22.5 3c-1.2 3.6-4.3 5.4-8.6 6.2C9 10.1 5 12 2 16Z', opacity: 1 },
  { d: 'M4 21c2-6 6.8-9.2 14.5-9.6-1.1 3-3.5 4.4-6.8 5.1C8.6 17.2 6 18.5 4 21Z', opacity: 0.55 },
];
