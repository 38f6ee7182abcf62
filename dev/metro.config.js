const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro watches only workspaces by default, and would keep serving old versions of the app's files.
config.watchFolders.push(path.join(__dirname, '../src'));

// sql.js loads SQLite from a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: '../src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
