const {describeVariants, test} = require('./support/fixtures');

async function publishTeamChange(api, personName) {
  const path = `${api.workspacePath}/standards`;
  const {people} = await api.fetchAs('compiler', 'GET', path);
  const person = people.find(({name}) => name.startsWith(personName));
  await api.fetchAs('compiler', 'PUT', path, {
    positions: [],
    facets: [],
    people: [{...person, team: 'Airport'}],
  });
}

describeVariants(() => {
  test('pull', async ({launchAppAs}) => {
    const phone = await launchAppAs('evaluator');
    await phone.pressButtons('sync.pull.title');
    await phone.capturePages('pull', 'sync.pull.status.current');
    await phone.pressButtons('sync.pull.namesakes.move');
    await phone.captureState('pull-namesake');
    await phone.closeSheet('common.cancel');
    await phone.setAirplaneMode(true);
    await phone.pressButtons('common.back', 'sync.pull.title');
    await phone.captureState('pull-pending', 'sync.pull.status.pending');
  });

  test('read-only standards', async ({launchAppAs}) => {
    const phone = await launchAppAs('evaluator');
    await phone.openTab('common.tabs.Profiler');
    await phone.fillSearch('Cashier');
    await phone.captureState('positions', 'common.standard');
    await phone.getText('common.standard').click();
    await phone.captureState('profile-read-only', 'profiler.positions.readOnly');
    await phone.goBack();
    await phone.openTab('common.tabs.Evaluator');
    await phone.captureState('people');
    await phone.openPerson('Amara Okafor');
    await phone.pressButtons('common.moreActions');
    await phone.captureState('person-read-only', 'results.person.readOnly');
  });

  test('choosing what to publish', async ({launchAppAs}) => {
    const phone = await launchAppAs('compiler');
    await phone.pressButtons('sync.publish.title');
    await phone.captureState('publish-positions', 'sync.publish.chooseHint');
    await phone.pressButtons('sync.currentPeriod');
    await phone.captureState('publish-period');
    await phone.closeSheet();
    await phone.pressButtons('sync.withdraw.label');
    await phone.captureState('withdrawal');
    await phone.closeSheet('common.cancel');
    await phone.openTab('sync.publish.changes');
    await phone.captureState('publish-no-changes');

    await phone.openTab('sync.collections.people');
    await phone.pressControl('checkbox', /^Ana Ribeiro/);
    await phone.captureState('publish-people');
    await phone.pressButtons('sync.publish.action');
    await phone.captureState('publish-confirmation');
    await phone.setAirplaneMode(true);
    await phone.closeSheet('sync.publish.confirmAction');
    await phone.captureState('publish-offline', 'apiErrors.network_error');
  });

  test('unpublished changes', async ({api, launchAppAs}) => {
    const phone = await launchAppAs('compiler');
    await phone.openPerson('Amara Okafor');
    await phone.pressButtons('evaluator.personForm.editTitle');
    await phone.fillField('evaluator.personForm.externalId', 'NS-2002');
    await phone.pressButtons('common.save');
    await phone.waitForToastEnd('evaluator.personForm.saved');
    await phone.goBack();
    await phone.openTab('common.tabs.Share');
    await phone.pressButtons('sync.publish.title');
    await phone.captureState('publish-changes', 'sync.publish.notPublished');
    await phone.pressButtons('sync.discard.title');
    await phone.captureState('discard-confirmation');
    await phone.closeSheet('common.cancel');

    await publishTeamChange(api, 'Amara Okafor');
    await phone.pressButtons('common.back', 'sync.pull.title');
    await phone.getText('sync.pull.conflicts.message').scrollIntoViewIfNeeded();
    await phone.captureState('pull-conflict');
  });
});
