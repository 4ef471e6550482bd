const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: './src/global.css',
  // NativeWind's default of 14 would make every target an eighth smaller on a phone.
  inlineRem: 16,
  // src/styles.d.ts declares its types, so a build has no reason to rewrite tsconfig.json.
  disableTypeScriptGeneration: true,
});
