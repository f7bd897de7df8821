const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const express = require('express');

const projectRoot = path.resolve(__dirname, '../..');

/** For the `web` platform only, maps the renderer and resolves packages as a browser bundler does. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const browserContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(
    browserContext,
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  projectRoot,
  resolver: { platforms: ['android', 'ios', 'web'], resolveRequest },
  server: {
    enhanceMiddleware: metroMiddleware =>
      express()
        .use('/preview/fonts', express.static(path.join(projectRoot, 'src/assets/fonts')))
        .use('/preview', express.static(path.join(__dirname, 'public')))
        .use(metroMiddleware),
  },
});
