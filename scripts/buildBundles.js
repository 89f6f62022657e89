// Builds both release bundles into build/, as the Gradle and Xcode builds do, without either SDK.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {findDevelopmentModules} = require('./releaseRules');
const {runReactNative} = require('./runReactNative');

const BYTES_PER_MEGABYTE = 1e6;
const HOST_NAME = `${process.platform}-${process.arch}`;
const HERMES_DIRECTORY = path.dirname(require.resolve('hermes-compiler/package.json'));
const COMPILER_PATH_BY_HOST = {
  'darwin-arm64': 'hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermesc/osx-bin/hermesc',
  'linux-x64': 'hermesc/linux64-bin/hermesc',
  'win32-x64': 'hermesc/win64-bin/hermesc.exe',
};

function buildBundle(platformName) {
  const outputDirectory = path.join('build', platformName);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.mkdirSync(outputDirectory, {recursive: true});
  runReactNative('bundle', {
    platform: platformName,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': outputDirectory,
  });
  return bundlePath;
}

function assertNoDevelopmentModules(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  const developmentModules = findDevelopmentModules(modulePaths);
  if (developmentModules.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${developmentModules.join(', ')}`);
  }
  console.log(`${bundlePath}: ${modulePaths.length} modules, none from development directories`);
}

function compileBundle(bundlePath) {
  const compilerPath = COMPILER_PATH_BY_HOST[HOST_NAME];
  if (!compilerPath) {
    console.warn(`${bundlePath}: not compiled, because hermes-compiler has no binary for ${HOST_NAME}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(path.join(HERMES_DIRECTORY, compilerPath), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabyteCount = fs.statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${bytecodePath}: ${megabyteCount.toFixed(1)} MB of Hermes bytecode`);
}

for (const platformName of ['android', 'ios']) {
  const bundlePath = buildBundle(platformName);
  assertNoDevelopmentModules(bundlePath);
  compileBundle(bundlePath);
}
