const path = require('node:path');
const {pickFile} = require('../support/phoneActions');
const {describeVariants, test} = require('./support/fixtures');

const ROSTER_PATH = path.join(__dirname, '../../domain/roster/fixtures/report-with-title.csv');
const PASTED_NAMES = 'Beatriz Lopes\nJamal Wright\nBeatriz Lopes';

async function openImport(launchApp) {
  const phone = await launchApp();
  await phone.openTab('common.tabs.Share');
  await phone.pressButtons('files.import.title');
  return phone;
}

describeVariants(() => {
  test('staff list file', async ({launchApp}) => {
    const phone = await openImport(launchApp);
    await pickFile(phone.getControl('button', 'files.import.chooseFile'), ROSTER_PATH);
    await phone.capturePages('people', 'roster.tabs.columns');
    await phone.openTab('roster.tabs.columns');
    await phone.captureState('columns');
    await phone.pressButtons('roster.fields.team');
    await phone.captureState('column-chooser');
  });

  test('pasted names', async ({launchApp}) => {
    const phone = await openImport(launchApp);
    await phone.pressButtons('roster.paste.title');
    await phone.captureState('paste', 'roster.paste.emptyHint');
    await phone.fillField('roster.paste.label', PASTED_NAMES);
    await phone.pressButtons('common.continue');
    await phone.captureState('position-missing', 'roster.hints.choosePosition');
    await phone.pressButtons('roster.options.defaultPosition');
    await phone.chooseOption(/^Cashier/);
    await phone.pressButtons('roster.importPeople');
    await phone.captureState('imported', 'files.success.importTitle');
  });

  test('imported person in an unprofiled position', async ({launchApp}) => {
    const phone = await openImport(launchApp);
    await phone.pressButtons('roster.paste.title');
    await phone.fillField('roster.paste.label', 'Name\tPosition\nJamal Wright\tBarista');
    await phone.pressButtons('common.continue', 'roster.importPeople');
    await phone.captureState('imported-unprofiled', 'files.success.importTitle');
    await phone.page.reload();
    await phone.openPerson('Jamal Wright');
    await phone.pressButtons('results.history.newEvaluation');
    await phone.captureState('rating-unprofiled', 'evaluator.rating.noProfileTitle');
    await phone.pressButtons('common.back', 'common.back');
    await phone.openTab('common.tabs.Profiler');
    await phone.captureState('profile-missing');
  });
});
