const assert = require('node:assert/strict');
const {describe, it} = require('node:test');
const {findDevelopmentModules, findSettingProblems} = require('./releaseRules');

describe('findSettingProblems', () => {
  const validSettings = {
    apiUrl: 'https://api.facetwise.internal',
    supportEmail: 'support@facetwise.internal',
    websiteUrl: 'https://facetwise.internal',
  };

  it('accepts https URLs and an email address on a host that is not a placeholder', () => {
    assert.deepEqual(findSettingProblems(validSettings), []);
  });

  for (const [name, value, expectedMessage] of [
    ['apiUrl', 'http://api.facetwise.internal', /^apiUrl must be an https URL/],
    ['apiUrl', undefined, /^apiUrl must be an https URL/],
    ['apiUrl', 'https://api.facetwise.example', /^apiUrl must not use a placeholder/],
    ['apiUrl', 'https://127.0.0.1:3000', /^apiUrl must not use a placeholder or loopback/],
    ['websiteUrl', 'https://www.example.com', /^websiteUrl must not use a placeholder/],
    ['supportEmail', 'support@facetwise.example', /^supportEmail must not use a placeholder/],
    ['supportEmail', 'support', /^supportEmail must be an email address/],
  ]) {
    it(`refuses ${name} ${value}`, () => {
      assert.match(findSettingProblems({...validSettings, [name]: value}).join(), expectedMessage);
    });
  }
});

describe('findDevelopmentModules', () => {
  it('finds modules of dev/, benchmarks/ and any testing/ directory', () => {
    const modulePaths = ['dev/api/testLogins.js', 'benchmarks/main.js', 'domain/testing/builders.js'];

    assert.deepEqual(findDevelopmentModules(modulePaths), modulePaths);
  });

  it('accepts app modules and library modules', () => {
    assert.deepEqual(findDevelopmentModules(['src/App.js', 'node_modules/library/testing/index.js']), []);
  });
});
