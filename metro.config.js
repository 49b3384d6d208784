const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable into the release entry, so its value is part of the cache key.
  cacheVersion: process.env.EXPO_PUBLIC_API_URL ?? 'development',
  resolver: { blockList: [/[/\\]server[/\\]\.(venv|mypy_cache)[/\\]/] },
  transformer: {
    // The default is an absolute path, which would tie the transform cache to one checkout.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
