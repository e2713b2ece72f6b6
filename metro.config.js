require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { withSampleGuard } = require('./tools/phone/sampleGuard');
const { appSettingsKey } = require('./tools/run/appSettings');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'dat', 'pbf');
// Babel writes the EXPO_PUBLIC_* values into the code, and Metro's cache would keep the old ones.
config.cacheVersion += appSettingsKey(process.env);

module.exports = withSampleGuard(
  withNativeWind(config, { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true }),
);
