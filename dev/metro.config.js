const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
