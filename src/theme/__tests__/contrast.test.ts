import { darkColors, lightColors, type ColorName } from '../colors';

const TONES = ['neutral', 'accent', 'success', 'warning', 'danger', 'hotel'] as const;
const TEXT_COLORS = ['text', 'secondary', 'caption', 'accent'] as const;
const SURFACES = ['page', 'card', 'inset', 'accentTint'] as const;
const FILLS = ['accentFill', 'dangerFill', 'neutralFill', 'inverseFill'] as const;

const COLOR_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...TONES.map(tone => [tone, `${tone}Tint`] as const),
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface] as const)),
  ...FILLS.map(fill => ['onFill', fill] as const),
];

function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string): number {
  const ratio = (computeLuminance(firstColor) + 0.05) / (computeLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps a text contrast of 4.5 in the %s theme', (_, colors) => {
  expect(
    COLOR_PAIRS.filter(([text, background]) => computeContrast(colors[text], colors[background]) < 4.5),
  ).toEqual([]);
});
