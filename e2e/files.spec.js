const path = require('node:path');
const {expect, test} = require('./support/fixtures');
const {pickFile, receiveSharedFile} = require('./support/phoneActions');

const WORKBOOK_PATH = path.join(__dirname, '../domain/roster/fixtures/applicants.xlsx');

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

async function openNewPhone(openPhone) {
  const page = await openPhone();
  await getButton(page, 'Skip').click();
  return page;
}

async function openFileAction(page, actionName) {
  await page.getByRole('tab', {name: 'Share'}).click();
  await getButton(page, actionName).click();
}

async function exportEvaluationCsv(page) {
  await openFileAction(page, 'Email export');
  await getButton(page, /^Export \d+ evaluations$/).click();
  return (await receiveSharedFile(getButton(page, 'Share'))).text;
}

test('the people of an Excel workbook appear in the People list', async ({openPhone}) => {
  const page = await openNewPhone(openPhone);
  await openFileAction(page, 'Import');
  await pickFile(getButton(page, 'Choose a file'), WORKBOOK_PATH);
  await getButton(page, 'Import 2 people').click();
  await getButton(page, 'View people').click();
  await expect(page.getByText('Zoë Costa')).toBeVisible();
});

test('a phone restored from a backup exports the same evaluations', async ({openPhone}) => {
  const oldPhone = await openPhone({hasSampleData: true});
  await openFileAction(oldPhone, /^Back up this phone/);
  const {name, text} = await receiveSharedFile(getButton(oldPhone, 'Make a backup file'));
  await getButton(oldPhone, 'Back').click();

  const newPhone = await openNewPhone(openPhone);
  await openFileAction(newPhone, /^Back up this phone/);
  await pickFile(getButton(newPhone, /^Restore a backup/), {
    name,
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
  await getButton(newPhone, 'Restore').click();
  await expect(newPhone.getByText('Backup restored')).toBeVisible();
  await newPhone.reload();

  expect(await exportEvaluationCsv(newPhone)).toBe(await exportEvaluationCsv(oldPhone));
});
