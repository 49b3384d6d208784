/** `npm run check:bundles`: builds both release bundles, compiles them with Hermes and checks their contents. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE = /^dev\/|\.stories\.|node_modules\/(react-native-web|react-dom|@?storybook)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function checkBundle(platform: 'ios' | 'android'): void {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/main.jsbundle`;
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { EXPO_PUBLIC_API_URL: 'https://api.farewing.test', ...process.env },
    },
  );

  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const forbiddenSources = sources
    .map(source => path.relative('.', source))
    .filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}`);
  }

  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const bytecodeBytes = statSync(`${bundlePath}.hbc`).size;
  console.log(
    `${platform}: ${sources.length} modules, ${(bytecodeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}

checkBundle('ios');
checkBundle('android');
