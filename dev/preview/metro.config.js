const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

function resolveRequest(context, moduleName, platformName) {
  if (platformName !== 'web') {
    return context.resolveRequest(context, moduleName, platformName);
  }
  const browserContext = {...context, mainFields: ['browser', 'module', 'main'], preferNativePlatform: false};
  const browserModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(browserContext, browserModuleName, platformName);
}

// assetRegistryPath applies to every platform, so phones use the root configuration instead of this one.
module.exports = mergeConfig(phoneConfig, {
  resolver: {platforms: ['web'], resolveRequest, unstable_conditionNames: []},
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  transformer: {assetRegistryPath: 'react-native-web/asset-registry'},
  watchFolders: [phoneConfig.projectRoot],
});
