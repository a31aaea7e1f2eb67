const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jschardet's default build imports node:zlib. The same library without that import is exported
// only under the `browser` condition, which Metro does not apply on Android.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const moduleContext =
    moduleName === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context;
  return context.resolveRequest(moduleContext, moduleName, platform);
};

// As in React Native's own configuration, a module is evaluated on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
