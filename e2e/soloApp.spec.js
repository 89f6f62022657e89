const {expect, test} = require('./support/fixtures');
const {setAirplaneMode} = require('./support/phoneActions');
const {dragHorizontally} = require('./support/touchGestures');

const THUMB_WIDTH = 20;

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

/** The thumb of an unrated slider is in the middle. */
async function dragUnratedSlider(page, facetName, value) {
  const slider = page.getByRole('slider', {name: facetName, exact: true});
  const {width} = await slider.boundingBox();
  const thumbCenterX = THUMB_WIDTH / 2 + ((width - THUMB_WIDTH) * value) / 100;
  await dragHorizontally(slider, {startFraction: 0.5, endFraction: thumbCenterX / width});
  await expect(slider).toHaveAttribute('aria-valuetext', `${value}%`);
}

test('a fresh install reaches a ranking offline, and keeps every record after a reload', async ({
  openPhone,
}) => {
  const page = await openPhone();
  const rankingRow = getButton(page, /^Rank 1 · Ana Ribeiro · Employee · 76\.0/);
  await setAirplaneMode(page, true);
  await getButton(page, 'Skip').tap();

  await test.step('profile a position with weights 8 and 2', async () => {
    await getButton(page, 'Sales Associate, Unprofiled').tap();
    await page.getByRole('checkbox', {name: 'Teamwork'}).tap();
    await page.getByRole('checkbox', {name: 'Creativity'}).tap();
    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
      await getButton(page, 'Increase weight of Teamwork').tap();
      await getButton(page, 'Decrease weight of Creativity').tap();
    }
    await getButton(page, 'Save').tap();
  });

  await test.step('add a person', async () => {
    await page.getByRole('tab', {name: 'Evaluator'}).tap();
    await getButton(page, 'Add person').tap();
    await page.getByRole('textbox', {name: 'Name'}).fill('Ana Ribeiro');
    await getButton(page, 'Save').tap();
  });

  await test.step('rate 90 and 20, and open the ranking', async () => {
    await getButton(page, /^Ana Ribeiro/).tap();
    await getButton(page, 'New evaluation').tap();
    await dragUnratedSlider(page, 'Teamwork', 90);
    await dragUnratedSlider(page, 'Creativity', 20);
    await getButton(page, 'Add note: Teamwork').tap();
    await page.getByRole('textbox', {name: 'Note on Teamwork'}).fill('Trained two new colleagues.');
    await getButton(page, 'Complete').tap();
    await getButton(page, 'More actions').tap();
    await getButton(page, 'View ranking').tap();
    await expect(rankingRow).toBeVisible();
  });

  await page.reload();

  await expect(getButton(page, 'Sales Associate, 2 facets')).toBeVisible();
  await page.getByRole('tab', {name: 'Evaluator'}).tap();
  await getButton(page, 'Ranking of Sales Associate').tap();
  await rankingRow.tap();
  await expect(page.getByLabel('Teamwork, weight 8, 90%')).toBeVisible();
  await expect(page.getByText('Trained two new colleagues.')).toBeVisible();
});

test('a swipe reveals Delete, which removes the position after confirmation', async ({openPhone}) => {
  const page = await openPhone();
  await getButton(page, 'Skip').tap();
  const firstRow = getButton(page, 'Accountant, Unprofiled');

  await dragHorizontally(firstRow, {startFraction: 0.9, endFraction: 0.2});
  await page.getByTestId('swipe-delete').first().tap();
  await expect(page.getByText('Delete Accountant?')).toBeVisible();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('Position deleted')).toBeVisible();
  await expect(firstRow).toHaveCount(0);
});
