const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);
const entry = path.join(__dirname, 'index.ts');

// The preview has the version compiled in, and Metro's cache would keep the last one.
config.cacheVersion = version;

// The web platform is the browser preview: SQLite as WebAssembly, under the root in dev/.
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) => {
  const isPreviewRoot =
    platform === 'web' && name === './App' && context.originModulePath === entry;
  return context.resolveRequest(
    context,
    isPreviewRoot ? './dev/preview/PreviewApp' : name,
    platform,
  );
};

module.exports = config;
