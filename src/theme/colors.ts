export const lightColors = {
  accentFill: '#1344FF',
  accentPressed: '#0D34CC',
  accent: '#1344FF',
  accentTint: '#F0F4FF',
  accentRange: '#E8EDFF',
  accentMuted: '#B8C7FF',
  onFill: '#FFFFFF',

  page: '#F1F3F5',
  card: '#FFFFFF',
  inset: '#F8F9FA',
  raised: '#FFFFFF',

  text: '#1A1A1A',
  secondary: '#4B5563',
  caption: '#636B78',

  border: '#E5E7EB',
  hairline: '#F3F4F6',
  strongBorder: '#D1D5DB',

  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
  success: '#15803D',
  successTint: '#ECFDF3',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  danger: '#C81E1E',
  dangerTint: '#FEF2F2',
  hotel: '#6D28D9',
  hotelTint: '#F5F3FF',

  neutralFill: '#4B5563',
  dangerFill: '#C81E1E',
  inverseFill: '#1A1A1A',
  backdrop: 'rgba(0, 0, 0, 0.4)',

  mapWater: '#D9E4FA',
  mapLand: '#FAFBFD',
  mapCropWater: '#A9C0F5',
  mapCropLand: '#E3EAFB',

  terminalGround: '#E4EAF4',
  terminalOtherFloor: '#D7DFED',
  terminalFloor: '#FFFFFF',
  terminalWall: '#C9D0DC',
  terminalRoom: '#EEF0F4',
  terminalCheckIn: '#F1EEE6',
  terminalFood: '#FCEBD5',
  terminalShop: '#ECE6FD',
  terminalLounge: '#DDF3EA',
  terminalSecurity: '#CFF2DC',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

/** A colour role with a matching `${tone}Tint` background. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'hotel';

export const darkColors: Colors = {
  accentFill: '#3B63FF',
  accentPressed: '#2F52DB',
  accent: '#8FA8FF',
  accentTint: '#1A2342',
  accentRange: '#222E58',
  accentMuted: '#3A4C94',
  onFill: '#FFFFFF',

  page: '#0C0F14',
  card: '#171B22',
  inset: '#20252E',
  raised: '#20252E',

  text: '#F3F4F6',
  secondary: '#C3C9D4',
  caption: '#9AA3B2',

  border: '#2A303B',
  hairline: '#20252E',
  strongBorder: '#3B4350',

  neutral: '#C3C9D4',
  neutralTint: '#20252E',
  success: '#5AD68C',
  successTint: '#12281C',
  warning: '#F6BE55',
  warningTint: '#2D2310',
  danger: '#FF8585',
  dangerTint: '#331618',
  hotel: '#BBA4FF',
  hotelTint: '#231B3D',

  neutralFill: '#4B5563',
  dangerFill: '#C81E1E',
  inverseFill: '#3B4350',
  backdrop: 'rgba(0, 0, 0, 0.62)',

  mapWater: '#0F1626',
  mapLand: '#272E3B',
  mapCropWater: '#1A2342',
  mapCropLand: '#38435C',

  terminalGround: '#0F1420',
  terminalOtherFloor: '#171E2D',
  terminalFloor: '#272E3B',
  terminalWall: '#475165',
  terminalRoom: '#1F2530',
  terminalCheckIn: '#35373A',
  terminalFood: '#4A3A22',
  terminalShop: '#382F5A',
  terminalLounge: '#1F4238',
  terminalSecurity: '#1D4D33',
};

export const dealGradient = ['#1344FF', '#7C3AED'];

/** Darkens the bottom of a picture, even a pale map, enough for white text. */
export const heroGradient = ['rgba(10, 18, 48, 0)', 'rgba(10, 18, 48, 0.62)', 'rgba(10, 18, 48, 0.8)'];

/** Backgrounds for a white initial, in both themes. */
export const avatarColors = ['#6D28D9', '#B45309', '#0B5CAD', '#047857', '#BE185D', '#0E7490'];
