const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repository = path.dirname(__dirname);

/** The app and `dev/` are two project roots that bundle the same way and differ only in their entry file. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repository];
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: path.join(repository, 'global.css'),
    configPath: path.join(repository, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
