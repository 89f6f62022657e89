const {expect, test} = require('./support/fixtures');
const {setAirplaneMode} = require('./support/phoneActions');

const WIDE_VIEWPORT = {width: 1400, height: 900};

function getPhoneScreen(page, phoneName) {
  return page.getByTitle(`Phone: ${phoneName}`).contentFrame();
}

function getOnboardingButton(phoneScreen) {
  return phoneScreen.getByRole('button', {name: 'Skip'});
}

/** Requests the preview's own page, and returns the name of the event that ends the request. */
function sendRequest(page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        const request = new XMLHttpRequest();
        request.onload = request.onerror = event => resolve(event.type);
        request.open('GET', '/');
        request.send();
      }),
  );
}

test('the second phone has its own storage', async ({openPhone}) => {
  const page = await openPhone({viewport: WIDE_VIEWPORT});
  await page.getByRole('button', {name: 'Load sample data'}).click();
  await expect(getPhoneScreen(page, 'first').getByText('Cashier')).toBeVisible();

  await page.getByLabel('Second phone').check();

  await expect(getOnboardingButton(getPhoneScreen(page, 'second'))).toBeVisible();
});

test('Reset returns a phone to a fresh install', async ({openPhone}) => {
  const page = await openPhone({viewport: WIDE_VIEWPORT, hasSampleData: true});
  await expect(getPhoneScreen(page, 'first').getByText('Cashier')).toBeVisible();

  await page.getByRole('region', {name: 'Phone: first'}).getByRole('button', {name: 'Reset'}).click();

  await expect(getOnboardingButton(getPhoneScreen(page, 'first'))).toBeVisible();
});

test('requests fail only while airplane mode is on', async ({openPhone}) => {
  const page = await openPhone();

  await setAirplaneMode(page, true);
  expect(await sendRequest(page)).toBe('error');

  await setAirplaneMode(page, false);
  expect(await sendRequest(page)).toBe('load');
});
