const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's model engine is served by the app itself, never by a CDN.
config.resolver.assetExts.push('wasm');

// The test runners' caches hold thousands of files that Metro would otherwise crawl and watch.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.cache[\\/]jest[\\/]/].flat();

module.exports = config;
