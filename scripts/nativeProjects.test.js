// What can be verified about android/ and ios/ without either SDK.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {before, describe, it} = require('node:test');
const {packages, version} = require('../package-lock.json');
const {runReactNative} = require('./runReactNative');

const CODEGEN_DIRECTORY = 'build/codegen';

// The lock file includes transitive dependencies, which autolinking would miss.
const nativeManifests = Object.keys(packages)
  .filter(directory => directory !== 'node_modules/react-native' && fs.existsSync(directory))
  .filter(directory => fs.readdirSync(directory).some(fileName => fileName.endsWith('.podspec')))
  .map(directory => JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8')));

const autolinkedDependencies = Object.values(JSON.parse(runReactNative('config')).dependencies);

function findGeneratedFile(platformName, fileName) {
  const directory = path.join(CODEGEN_DIRECTORY, platformName);
  return fs
    .readdirSync(directory, {recursive: true})
    .map(relativePath => path.join(directory, relativePath))
    .find(filePath => path.basename(filePath) === fileName);
}

for (const platformName of ['android', 'ios']) {
  describe(platformName, () => {
    before(() => {
      const outputPath = path.join(CODEGEN_DIRECTORY, platformName);
      fs.rmSync(outputPath, {recursive: true, force: true});
      runReactNative('codegen', {platform: platformName, outputPath});
    });

    it(`autolinking lists all ${nativeManifests.length} native dependencies`, () => {
      const linkedDependencies = autolinkedDependencies.filter(({platforms}) => platforms[platformName]);

      assert.deepEqual(
        linkedDependencies.map(({name}) => name).sort(),
        nativeManifests.map(({name}) => name).sort(),
      );
    });

    it('codegen has output for each library that has a specification', () => {
      for (const {name, codegenConfig} of nativeManifests.filter(manifest => manifest.codegenConfig)) {
        // Modules get a header named after the specification, and components a directory.
        const outputName =
          codegenConfig.type === 'components' ? codegenConfig.name : `${codegenConfig.name}.h`;
        assert.ok(findGeneratedFile(platformName, outputName), `no ${outputName} for ${name}`);
      }
    });

    if (platformName === 'ios') {
      it('codegen omits the module provider of the date picker, which would stop the launch', () => {
        const source = fs.readFileSync(findGeneratedFile('ios', 'RCTModuleProviders.mm'), 'utf8');

        assert.doesNotMatch(source, /RNDatePickerManager/);
      });
    }
  });
}

describe('Xcode project', () => {
  const projectText = fs.readFileSync('ios/Facetwise.xcodeproj/project.pbxproj', 'utf8');
  const infoText = fs.readFileSync('ios/Facetwise/Info.plist', 'utf8');

  for (const fileName of fs.readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'))) {
    it(`links the font ${fileName}`, () => {
      assert.ok(projectText.includes(`${fileName} in Resources`), 'missing from Copy Bundle Resources');
      assert.ok(infoText.includes(`<string>${fileName}</string>`), 'missing from UIAppFonts');
    });
  }

  it('has the version of package.json in every configuration', () => {
    const versionSettings = new Set(projectText.match(/MARKETING_VERSION = [^;]+/g));

    assert.deepEqual([...versionSettings], [`MARKETING_VERSION = ${version}`]);
  });
});
