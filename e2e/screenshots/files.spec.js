const {pickFile, receiveSharedFile} = require('../support/phoneActions');
const {describeVariants, test} = require('./support/fixtures');
const {failWrites} = require('./support/phoneStorage');

function createJsonFile(name, content) {
  return {name, mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(content))};
}

/**
 * Returns a backup with other ids for the same people, profiles without their last facet, and another author name
 * of equal length, because the original may be at the limit.
 */
function createColleagueBackup(backupText) {
  const backup = JSON.parse(backupText.replaceAll('"sample-', '"colleague-').replaceAll('Marta', 'Clara'));
  const positions = backup.positions.map(position => ({...position, profile: position.profile.slice(0, -1)}));
  return {...backup, positions};
}

async function shareBackup(phone) {
  await phone.openTab('common.tabs.Share');
  await phone.pressButtons('files.backup.open');
  return (await receiveSharedFile(phone.getControl('button', 'files.backup.create'))).text;
}

function pickBackup(phone, backup) {
  return pickFile(phone.getControl('button', 'files.backup.restore'), createJsonFile('backup.json', backup));
}

describeVariants(() => {
  test('export', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openTab('common.tabs.Share');
    await phone.pressButtons('files.export.title');
    await phone.captureState('export-evaluations', 'files.export.evaluations.start');
    await phone.pressButtons('files.export.evaluations.start');
    await phone.capturePages('export-csv');
    await phone.pressControl('radio', /^JSON/);
    await phone.captureState('export-json');
    await phone.closeSheet();
    await phone.pressControl('checkbox', 'common.selectAll');
    await phone.captureState('export-disabled', 'files.export.evaluations.hint');
    await phone.openTab('files.export.profiles.tab');
    await phone.captureState('export-profiles');
  });

  test('opening a file', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openTab('common.tabs.Share');
    await phone.pressButtons('files.import.title');
    await phone.capturePages('import');
    const chooseButton = phone.getControl('button', 'files.import.chooseFile');
    await pickFile(chooseButton, createJsonFile('orders.json', {orders: []}));
    await phone.captureState('import-error', 'files.import.failed');
    await Promise.all([phone.page.waitForEvent('filechooser'), chooseButton.click()]);
    await phone.captureState('import-opening', 'files.progress.reading');
  });

  test('own backup', async ({launchApp}) => {
    const phone = await launchApp();
    const backupText = await shareBackup(phone);
    await phone.capturePages('backup', 'files.backup.last');
    await pickBackup(phone, JSON.parse(backupText));
    await phone.captureState('backup-nothing-new', 'files.import.nothingNew');
  });

  test('backup of a colleague', async ({launchApp}) => {
    const phone = await launchApp();
    await pickBackup(phone, createColleagueBackup(await shareBackup(phone)));
    await phone.capturePages('json-summary', 'files.json.author.hint');
    await phone.pressControl('radio', 'files.json.author.colleague');
    await phone.openTab('files.conflicts.tab');
    await phone.captureState('json-conflicts');
    await phone.openTab('files.matches.tab');
    await phone.captureState('json-matches');
    await failWrites(phone.page);
    await phone.pressButtons('files.import.start');
    await phone.captureState('import-write-failure', 'common.storage.writeFailed');
  });
});
