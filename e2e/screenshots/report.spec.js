const {describeVariants, test} = require('./support/fixtures');

describeVariants(() => {
  test('summary of the phone', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openTab('common.tabs.Share');
    await phone.pressButtons('report.title');
    await phone.captureState('local-summary', 'report.overview.byPosition');
  });

  test('overview and evaluators', async ({api, launchAppAs}) => {
    const phone = await launchAppAs('compiler');
    api.faults.isFailing = true;
    await phone.pressButtons('report.title');
    await phone.captureState('error', 'common.errorTitle');
    api.faults.isFailing = false;
    api.setSlow(true);
    await phone.pressButtons('common.retry');
    await phone.captureState('loading');
    api.setSlow(false);
    await phone.capturePages('overview', 'report.overview.byPosition');
    await phone.pressButtons('common.export');
    await phone.captureState('export-menu');
    await phone.closeSheet();
    await phone.openTab('report.evaluators.title');
    await phone.capturePages('evaluators', 'report.average');
  });

  test('people', async ({launchAppAs}) => {
    const phone = await launchAppAs('compiler');
    await phone.pressButtons('report.title');
    await phone.openTab('report.people.title');
    await phone.pressControl('checkbox', 'report.people.showAdjusted');
    await phone.capturePages('people');
    await phone.pressButtons('report.people.unevaluated');
    await phone.captureState('people-unevaluated');
    await phone.fillSearch('Zacharias');
    await phone.captureState('people-no-match', 'common.search.noMatchTitle');
  });

  test('one person', async ({launchAppAs}) => {
    const phone = await launchAppAs('compiler');
    await phone.pressButtons('report.title');
    await phone.openTab('report.people.title');
    await phone.fillSearch('Naomi Fischer');
    await phone.pressButtons(/Naomi Fischer/);
    await phone.capturePages('person', 'report.person.lowest');
    await phone.pressButtons('report.void.action');
    await phone.fillField('report.void.reason', 'Rated the wrong candidate.');
    await phone.captureState('void-reason');
    await phone.closeSheet('report.void.action');
    await phone.captureState('voided', 'report.void.record');
    await phone.pressButtons('common.moreActions', 'report.erase.action');
    await phone.captureState('erasure', 'report.erase.title');
  });
});
