export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { badge: 6, tile: 12, inset: 14, toast: 16, button: 18, card: 20, pill: 999 };

export const size = {
  iconSmall: 14,
  icon: 18,
  iconLarge: 22,
  chip: 36,
  tile: 36,
  touchTarget: 44,
  headerButton: 48,
  row: 52,
  button: 54,
  tabBar: 54,
  header: 56,
  dialogWidth: 336,
  popupWidth: 400,
};

export const fontFamilies = {
  regular: 'FarewingSans-Regular',
  medium: 'FarewingSans-Medium',
  semibold: 'FarewingSans-SemiBold',
  bold: 'FarewingSans-Bold',
};

export const typography = {
  tab: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.medium },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fontFamilies.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  value: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.semibold },
  title: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.bold, letterSpacing: -0.1 },
  header: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  headline: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  display: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  hero: { fontSize: 32, lineHeight: 38, fontFamily: fontFamilies.bold, letterSpacing: -0.7 },
};

/** Upper limit of font scaling for text in bars, tiles and grids, whose width cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;

export const motion = {
  popupEnterMs: 200,
  popupExitMs: 160,
  sheetEnterMs: 280,
  sheetExitMs: 220,
  navigationMs: 250,
  pressedScale: 0.97,
};

export const floatingShadow = '0 8px 28px rgba(0, 0, 0, 0.16)';
