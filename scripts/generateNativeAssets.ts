/** `npm run generate:native-assets`: writes the native projects' icons, launch images and colours from src/theme. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { BRAND_MARK_PATHS, BRAND_MARK_SIZE } from '../src/theme/brandMark';
import { darkColors, lightColors, type ColorName, type Tone } from '../src/theme/colors';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const APP_CATALOG = 'ios/Farewing/Images.xcassets';
const WIDGET_CATALOG = 'ios/FarewingWidgets/Colors.xcassets';

/** The mark's share of the visible width of an app icon. */
const ICON_MARK_RATIO = 0.66;
const LAUNCH_MARK_POINTS = 112;
/** Android 7 has no adaptive icons. */
const LEGACY_ICON_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const DARK_APPEARANCES = [{ appearance: 'luminosity', value: 'dark' }];

const TONES: Tone[] = ['neutral', 'accent', 'success', 'warning', 'danger', 'hotel'];
const WIDGET_COLORS: ColorName[] = [
  ...(['card', 'text', 'caption', 'strongBorder', 'neutralFill', 'onFill'] as const),
  ...TONES.flatMap(tone => [tone, `${tone}Tint` as const]),
];

interface MarkImage {
  pixels: number;
  color: string;
  markRatio?: number;
  background?: string;
  cornerRatio?: number;
}

function writeFile(filePath: string, content: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function renderMark({ pixels, color, markRatio = ICON_MARK_RATIO, background, cornerRatio = 0 }: MarkImage) {
  const offset = (pixels * (1 - markRatio)) / 2;
  const scale = (pixels * markRatio) / BRAND_MARK_SIZE;
  const paths = BRAND_MARK_PATHS.map(({ d, opacity }) => `<path d="${d}" opacity="${opacity}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
    <rect width="100%" height="100%" rx="${pixels * cornerRatio}" fill="${background ?? 'none'}"/>
    <g fill="${color}" transform="translate(${offset} ${offset}) scale(${scale})">${paths.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png();
}

function writeCatalogEntry(directory: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeFile(`${directory}/Contents.json`, `${json}\n`);
}

function convertToCatalogColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(index => `0x${hex.slice(index, index + 2)}`);
  return { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
}

function writeColorSet(catalog: string, name: ColorName): void {
  writeCatalogEntry(`${catalog}/theme-${name}.colorset`, {
    colors: [
      { idiom: 'universal', color: convertToCatalogColor(lightColors[name]) },
      { idiom: 'universal', appearances: DARK_APPEARANCES, color: convertToCatalogColor(darkColors[name]) },
    ],
  });
}

async function writeIosIcon(): Promise<void> {
  const directory = `${APP_CATALOG}/AppIcon.appiconset`;
  const lightIcon = renderMark({
    pixels: 1024,
    color: lightColors.onFill,
    background: lightColors.accentFill,
  });
  // The App Store rejects an alpha channel in the default icon, and iOS draws the dark icon's background.
  writeFile(`${directory}/light.png`, await lightIcon.removeAlpha().toBuffer());
  writeFile(`${directory}/dark.png`, await renderMark({ pixels: 1024, color: darkColors.accent }).toBuffer());
  const image = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  writeCatalogEntry(directory, {
    images: [
      { ...image, filename: 'light.png' },
      { ...image, filename: 'dark.png', appearances: DARK_APPEARANCES },
    ],
  });
}

async function writeIosLaunchMark(): Promise<void> {
  const directory = `${APP_CATALOG}/LaunchMark.imageset`;
  const images = [];
  for (const [scheme, colors] of Object.entries({ light: lightColors, dark: darkColors })) {
    for (const scale of [2, 3]) {
      const filename = `${scheme}@${scale}x.png`;
      const mark = renderMark({ pixels: LAUNCH_MARK_POINTS * scale, color: colors.accent, markRatio: 1 });
      writeFile(`${directory}/${filename}`, await mark.toBuffer());
      const appearances = scheme === 'dark' ? DARK_APPEARANCES : undefined;
      images.push({ idiom: 'universal', scale: `${scale}x`, filename, appearances });
    }
  }
  writeCatalogEntry(directory, { images });
}

function writeVectorDrawable(name: string, sizeDp: number, markDp: number, color: string): void {
  const offset = (sizeDp - markDp) / 2;
  const scale = Number((markDp / BRAND_MARK_SIZE).toFixed(3));
  const paths = BRAND_MARK_PATHS.map(
    ({ d, opacity }) => `        <path
            android:fillAlpha="${opacity}"
            android:fillColor="${color}"
            android:pathData="${d}" />`,
  );
  writeFile(
    `${ANDROID_RESOURCES}/drawable/${name}.xml`,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${sizeDp}"
    android:viewportHeight="${sizeDp}">
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${offset}"
        android:translateY="${offset}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
}

function writeAndroidColors(directory: string, colors: Record<string, string>): void {
  const lines = Object.entries(colors).map(([name, value]) => `    <color name="${name}">${value}</color>\n`);
  writeFile(`${ANDROID_RESOURCES}/${directory}/colors.xml`, `<resources>\n${lines.join('')}</resources>\n`);
}

async function writeAndroidAssets(): Promise<void> {
  const { accent, accentFill, onFill, page } = lightColors;
  writeAndroidColors('values', { accent, page, launcher_background: accentFill });
  writeAndroidColors('values-night', { accent: darkColors.accent, page: darkColors.page });
  // A launcher shows the central 72 dp of an adaptive icon.
  writeVectorDrawable('ic_launcher_foreground', 108, 42, '@android:color/white');
  writeVectorDrawable('ic_launch_screen', 288, LAUNCH_MARK_POINTS, '@color/accent');
  writeVectorDrawable('ic_notification', 24, 24, '@android:color/white');
  for (const [density, pixels] of Object.entries(LEGACY_ICON_PIXELS)) {
    const icon = renderMark({ pixels, color: onFill, background: accentFill, cornerRatio: 0.22 });
    writeFile(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, await icon.toBuffer());
  }
}

async function writeIosAssets(): Promise<void> {
  await writeIosIcon();
  await writeIosLaunchMark();
  writeColorSet(APP_CATALOG, 'page');
  writeCatalogEntry(WIDGET_CATALOG, {});
  WIDGET_COLORS.forEach(name => writeColorSet(WIDGET_CATALOG, name));
}

writeAndroidAssets().then(writeIosAssets);
