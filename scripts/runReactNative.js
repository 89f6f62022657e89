const {execFileSync} = require('node:child_process');
const path = require('node:path');

const CLI_PATH = path.join(path.dirname(require.resolve('react-native/package.json')), 'cli.js');

/** Runs a command of the React Native CLI and returns its standard output. Throws when it fails. */
function runReactNative(command, options = {}) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  return execFileSync(process.execPath, [CLI_PATH, command, ...optionArguments], {encoding: 'utf8'});
}

module.exports = {runReactNative};
