const {describeVariants, test} = require('./support/fixtures');

async function submitAll(phone) {
  await phone.pressButtons('sync.submit.title', 'sync.submit.actionCount');
  await phone.closeSheet('sync.submit.confirmAction');
}

/** Makes the server hold another version of one sample evaluation, and refuse another because its person is erased. */
async function createConflicts(api) {
  const {buildScoredSubmission} = await import('../../server/testing/builders.js');
  const submissions = [
    buildScoredSubmission(60, {id: 'sample-0-0', personId: 'sample-0'}),
    buildScoredSubmission(60, {id: 'earlier-interview', personId: 'sample-1'}),
  ];
  for (const submission of submissions) {
    await api.fetchAs('evaluator', 'POST', `${api.workspacePath}/evaluations`, submission);
  }
  await api.fetchAs('compiler', 'DELETE', `${api.workspacePath}/people/sample-1`);
}

describeVariants(() => {
  test('from ready to submitted', async ({api, launchAppAs}) => {
    const phone = await launchAppAs('evaluator');
    await phone.setAirplaneMode(true);
    await phone.pressButtons('sync.submit.title');
    await phone.captureState('ready');
    await phone.pressButtons('sync.submit.actionCount');
    await phone.captureState('confirmation');
    await phone.closeSheet('sync.submit.confirmAction');
    await phone.captureState('pending', 'common.status.pending');
    await phone.pressButtons(/^Ana Ribeiro.*82[.,]3/);
    await phone.captureState('result-pending', 'sync.submit.pending.offline');
    await phone.pressButtons('common.back', 'common.back');
    await phone.captureState('share-offline');

    api.faults.isFailing = true;
    await phone.pressButtons('sync.submit.title');
    await phone.setAirplaneMode(false);
    await phone.captureState('server-unavailable', 'common.retry');

    await phone.setAirplaneMode(true);
    api.faults.isFailing = false;
    api.setSlow(true);
    await phone.setAirplaneMode(false);
    await phone.captureState('sending', 'sync.bar.sending');
    api.setSlow(false);
    await phone.captureState('done', 'sync.submit.doneTitle');
  });

  test('evaluations that need attention', async ({api, launchAppAs}) => {
    const phone = await launchAppAs('evaluator');
    await createConflicts(api);
    await submitAll(phone);
    await phone.waitForText('sync.submit.rejected');
    await phone.page.getByText(phone.getPattern('sync.bar.sending')).last().waitFor({state: 'hidden'});
    await phone.capturePages('attention', 'sync.submit.alreadySubmitted');
    await phone.goBack();
    await phone.captureState('attention-banner', 'sync.bar.attention');

    await phone.openPerson('Ana Ribeiro');
    await phone.captureState('history-submitted');
    await phone.pressButtons(/60[.,]0$/);
    await phone.captureState('result-replaced');
    await phone.pressButtons('common.moreActions');
    await phone.captureState('result-read-only', 'results.result.readOnly.submitted');
  });

  test('one evaluation', async ({launchAppAs}) => {
    const phone = await launchAppAs('evaluator');
    await phone.openPerson('Ana Ribeiro');
    await phone.pressButtons(/82[.,]3$/);
    await phone.captureState('result-ready', 'sync.submit.action');
  });
});
