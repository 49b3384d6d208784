const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/push-notification-ios',
  'react-native-android-widget',
  'react-native-background-fetch',
  '@invertase/react-native-apple-authentication',
  '@react-native-community/datetimepicker',
  'expo-file-system',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  'expo-calendar',
  'react-native-share',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-webview',
];

const importRules = {
  devCode: { regex: '^@dev/|/dev/', message: 'Production code must not import dev/.' },
  nativeLibrary: { group: NATIVE_LIBRARIES, message: 'Only src/device/native imports this library.' },
  featureInternals: { regex: '^@/features/[^/]+/', message: 'Import a feature through its index.ts.' },
  anyFeature: { regex: '^@/features/', message: 'Shared code must not import a feature.' },
  iconIndex: {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME; Metro does not tree-shake the index.',
  },
  grandparent: { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' },
  parent: { regex: '^\\.\\./', message: 'Import another feature as @/features/NAME.' },
};

function restrictImports(files, ruleNames) {
  const patterns = ruleNames.map(name => importRules[name]);
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const sourceRuleNames = ['devCode', 'nativeLibrary', 'featureInternals', 'iconIndex', 'grandparent'];

module.exports = [
  { ignores: ['android', 'build', 'ios', 'server', 'test-results', 'src/api/schema.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['**/__tests__/**', '**/*.stories.tsx'],
    rules: { 'react/jsx-no-literals': 'error' },
  },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } } },
  restrictImports(['index.js', 'src/**'], sourceRuleNames),
  restrictImports(['src/features/*/*.{ts,tsx}'], [...sourceRuleNames, 'parent']),
  restrictImports(['src/{api,components,device,hooks,i18n,theme}/**'], [...sourceRuleNames, 'anyFeature']),
  restrictImports(['src/device/native/**'], ['devCode', 'anyFeature']),
  restrictImports(['src/**/__tests__/**', 'src/**/*.stories.tsx'], ['featureInternals', 'iconIndex']),
];
