const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

/** The bundler's settings, for the app's own project root and for the one in dev/. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Paper takes this 1.5 MB icon set if it finds it, and does without if not. We hand it our own.
  config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/]MaterialCommunityIcons/);
  // A module then runs when it is first used, so a screen costs nothing until it is opened.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Metro would use only one of two cores.
  config.maxWorkers = Math.max(config.maxWorkers, Math.min(2, availableParallelism()));
  return config;
};
