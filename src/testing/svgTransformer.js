// Jest's counterpart of react-native-svg-transformer: an imported SVG file is an empty <Svg>.
module.exports = {
  process: () => ({code: "module.exports = require('react-native-svg').Svg;"}),
};
