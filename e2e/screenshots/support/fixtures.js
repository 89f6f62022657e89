const path = require('node:path');
const {test: phoneTest} = require('../../support/fixtures');
const {lengthenNames} = require('./lengthenNames');
const {Phone} = require('./Phone');
const {updateEntries, writeEntries, writeToken} = require('./phoneStorage');
const {startSampleApi} = require('./startSampleApi');
const {VARIANTS} = require('./variants');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../build/screenshots');

const test = phoneTest.extend({
  variantName: ['light', {option: true}],

  /** `launchApp(options)` takes the options of `openPhone`, with sample data by default, and returns a Phone. */
  async launchApp({openPhone, variantName}, provideFixture, testInfo) {
    const {hasLongNames, ...contextOptions} = VARIANTS[variantName];
    const {language} = new Intl.Locale(contextOptions.locale);
    const areaName = path.basename(testInfo.file, '.spec.js');

    await provideFixture(async ({hasSampleData = true, ...options} = {}) => {
      const page = await openPhone({hasSampleData, reducedMotion: 'reduce', ...contextOptions, ...options});
      if (hasSampleData && hasLongNames) {
        await updateEntries(page, lengthenNames);
        await page.reload();
      }
      return new Phone({
        page,
        language,
        outputPathPrefix: path.join(OUTPUT_DIRECTORY, variantName, areaName),
      });
    });
  },

  async api({variantName}, provideFixture) {
    const api = await startSampleApi(VARIANTS[variantName]);
    await provideFixture(api);
    await api.stopServer();
  },

  /** `launchAppAs(role)` returns a Phone on the Share tab that has pulled the sample workspace. */
  async launchAppAs({api, launchApp}, provideFixture) {
    await provideFixture(async (role, {hasSampleData = true} = {}) => {
      const phone = await launchApp({apiUrl: api.url, hasSampleData});
      if (!hasSampleData) {
        await phone.pressButtons('settings.onboarding.skip');
      }
      await writeEntries(phone.page, {connection: JSON.stringify(await api.fetchConnection(role))});
      await writeToken(phone.page, api.logins[role].token);
      await phone.page.reload();
      await phone.openTab('common.tabs.Share');
      await phone.pressButtons('sync.pull.title');
      await phone.waitForText('sync.pull.status.current');
      await phone.goBack();
      return phone;
    });
  },
});

/** Registers the tests of `defineTests` once per variant, tagged with its name, such as `@dark`. */
function describeVariants(defineTests) {
  for (const variantName of Object.keys(VARIANTS)) {
    test.describe(variantName, {tag: `@${variantName}`}, () => {
      test.describe.configure({mode: 'parallel'});
      test.use({variantName});
      defineTests();
    });
  }
}

module.exports = {describeVariants, test};
