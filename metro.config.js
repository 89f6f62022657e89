const os = require('node:os');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaultConfig.resolver;

module.exports = mergeConfig(defaultConfig, {
  // The default is a single worker on two cores.
  maxWorkers: os.availableParallelism(),
  // An imported SVG file is compiled to a react-native-svg component.
  transformer: {babelTransformerPath: require.resolve('react-native-svg-transformer/react-native')},
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
});
