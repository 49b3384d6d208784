const { spawnSync } = require('node:child_process');
const fs = require('node:fs');

const reactNativePath = fs.mkdtempSync(`${require('node:os').tmpdir()}/bundle-phase-`);

function runBundlePhase(configuration: string, apiHost: string) {
  const env = {
    CONFIGURATION: configuration,
    FAREWING_API_HOST: apiHost,
    REACT_NATIVE_PATH: reactNativePath,
  };
  return spawnSync('ios/scripts/bundle-javascript.sh', { env, encoding: 'utf8' });
}

beforeAll(() => {
  // Stands in for React Native's script, and prints the address that it would bundle.
  const script = '#!/bin/sh\nprintf %s "$EXPO_PUBLIC_API_URL"\n';
  fs.mkdirSync(`${reactNativePath}/scripts/xcode`, { recursive: true });
  fs.writeFileSync(`${reactNativePath}/scripts/xcode/with-environment.sh`, script, { mode: 0o755 });
});

afterAll(() => fs.rmSync(reactNativePath, { recursive: true }));

it('bundles a release with the HTTPS address of the configured host', () => {
  expect(runBundlePhase('Release', 'api.farewing.test').stdout).toBe('https://api.farewing.test');
});

it.each(['', 'localhost', 'https:', 'api.farewing.test/v1'])('fails a release for the host "%s"', apiHost => {
  expect(runBundlePhase('Release', apiHost)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: FAREWING_API_HOST/),
  });
});

it('needs no host for a debug build', () => {
  expect(runBundlePhase('Debug', 'localhost').status).toBe(0);
});
