const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite and the barcode decoder are WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so the PIN pad does not wait for the sheets, the printer or the management screens.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });

module.exports = config;
