const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// sql.js loads SQLite from a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: '../src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
