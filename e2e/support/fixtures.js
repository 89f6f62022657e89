const {expect, test: baseTest} = require('@playwright/test');

// Chromium logs each failed or refused API request, which the app handles and tests cause on purpose.
function isApiRequestLog(message) {
  return (
    message.text().startsWith('Failed to load resource') &&
    new URL(message.location().url).origin !== new URL(process.env.PREVIEW_URL).origin
  );
}

function collectErrors(context, errors) {
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    if (message.type() === 'error' && !isApiRequestLog(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}

function buildPhoneUrl({apiUrl, hasSampleData}) {
  const url = new URL(process.env.PREVIEW_URL);
  if (apiUrl) {
    url.searchParams.set('apiUrl', apiUrl);
  }
  if (hasSampleData) {
    url.searchParams.set('sampleData', '');
  }
  return url.href;
}

const test = baseTest.extend({
  /**
   * `openPhone({apiUrl, hasSampleData, ...contextOptions})` returns the page of a fresh install with its own
   * storage. An uncaught error or a console error on any phone fails the test.
   */
  async openPhone({browser}, provideFixture) {
    const contexts = [];
    const errors = [];

    await provideFixture(async ({apiUrl, hasSampleData, ...contextOptions} = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      collectErrors(context, errors);
      const page = await context.newPage();
      await page.goto(buildPhoneUrl({apiUrl, hasSampleData}));
      await page.locator('#root > *').waitFor();
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'page errors and console errors').toEqual([]);
  },
});

module.exports = {expect, test};
