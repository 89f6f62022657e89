const {pickFile} = require('../support/phoneActions');
const {describeVariants, test} = require('./support/fixtures');
const {updateEntries, writeEntries} = require('./support/phoneStorage');

const LOCAL_RECORD = {origin: 'local', hasUnpublishedChanges: false, deleted: false};

/** Returns the storage entries of `recordCount` records that have `fields`, with ids such as `people-0`. */
function createEntries(collectionName, recordCount, fields) {
  return Object.fromEntries(
    Array.from({length: recordCount}, (_, index) => {
      const record = {
        ...LOCAL_RECORD,
        ...fields,
        id: `${collectionName}-${index}`,
        name: `${fields.name} ${index + 1}`,
      };
      return [`${collectionName}/${record.id}`, JSON.stringify(record)];
    }),
  );
}

function updateProfiles(page, getProfile) {
  return updateEntries(page, (json, key) => {
    const record = JSON.parse(json);
    return key.startsWith('positions/') ? JSON.stringify({...record, profile: getProfile(record)}) : json;
  });
}

describeVariants(() => {
  test('no profiled position', async ({launchApp}) => {
    const phone = await launchApp();
    await updateProfiles(phone.page, () => []);
    await phone.page.reload();
    await phone.openRowMenu('Cashier');
    await phone.pressButtons('common.delete', 'profiler.deletion.reassign');
    await phone.captureState('reassign', 'profiler.reassign.noTargetTitle');
    await phone.goBack();
    await phone.openTab('common.tabs.Evaluator');
    await phone.pressButtons('evaluator.people.add');
    await phone.captureState('person-form', 'evaluator.personForm.noProfileTitle');
  });

  test('facet limit', async ({launchApp}) => {
    const phone = await launchApp();
    const facetFields = {
      name: 'Safety',
      description: '',
      levelDescriptions: null,
      interviewQuestion: null,
      custom: true,
      hidden: false,
    };
    await writeEntries(phone.page, createEntries('facets', 50, facetFields));
    await updateProfiles(phone.page, () =>
      Array.from({length: 50}, (_, index) => ({facetId: `facets-${index}`, weight: 5})),
    );
    await phone.page.reload();
    await phone.pressButtons(/^Cashier/, 'profiler.facets.add');
    await phone.fillField('common.name', 'Hygiene');
    await phone.pressButtons('common.save');
    await phone.captureState('facet-limit', 'profiler.profile.limitReached');
  });

  test('person limit', async ({launchApp}) => {
    const phone = await launchApp();
    const personFields = {
      name: 'Person',
      kind: 'employee',
      positionId: 'cashier',
      externalId: null,
      team: null,
    };
    await writeEntries(phone.page, createEntries('people', 20000, personFields));
    await phone.page.reload();
    await phone.openTab('common.tabs.Evaluator');
    await phone.pressButtons('evaluator.people.add');
    await phone.captureState('person-limit', 'evaluator.personForm.limitTitle');
  });

  test('staff list with an unknown name column', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openTab('common.tabs.Share');
    await phone.pressButtons('files.import.title');
    const buffer = Buffer.from('Who,Does\nBeatriz Lopes,Barista\nJamal Wright,Baker\n');
    await pickFile(phone.getControl('button', 'files.import.chooseFile'), {
      name: 'staff.csv',
      mimeType: 'text/csv',
      buffer,
    });
    await phone.captureState('roster-column', 'roster.hints.chooseColumn');
  });

  test('rejected pull', async ({launchAppAs}) => {
    const phone = await launchAppAs('evaluator');
    await phone.page.route('**/standards*', route =>
      route.fulfill({status: 400, json: {error: {code: 'invalid_input'}}}),
    );
    await phone.pressButtons('sync.pull.title');
    await phone.captureState('pull', 'sync.pull.status.failed');
  });
});
