const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The terrain model is a binary asset, so that it stays out of the JavaScript bundle.
config.resolver.assetExts.push('bin');

module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
