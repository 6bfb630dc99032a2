const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const domain = path.resolve(__dirname, '../domain');
const config = getDefaultConfig(__dirname);

// The web build embeds the app's version in a file that Metro caches.
config.cacheVersion = require('./package.json').version;
// A browser then runs a module when it is first used, not at startup. Phones keep Expo's default.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});
config.watchFolders = [domain];
config.resolver.resolveRequest = (context, name, platform) => {
  if (name.startsWith('#domain/')) return context.resolveRequest(context, path.join(domain, name.slice(8)), platform);
  // The shared rules take their libraries from the app, so the bundle holds one copy of each.
  const isLibraryOfDomain = context.originModulePath.startsWith(domain + path.sep) && /^[@\w][^:]*$/.test(name);
  const origin = isLibraryOfDomain ? { ...context, originModulePath: path.join(__dirname, 'index.js') } : context;
  return context.resolveRequest(origin, name, platform);
};

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true });
