const {describeVariants, test} = require('./support/fixtures');
const {updateEntries} = require('./support/phoneStorage');

async function launchNewInstall(launchApp) {
  const phone = await launchApp({hasSampleData: false});
  await phone.pressButtons('settings.onboarding.skip');
  return phone;
}

describeVariants(() => {
  test('steps to the first score', async ({launchApp}) => {
    const phone = await launchNewInstall(launchApp);
    await phone.captureState('positions', 'profiler.firstScore.profile.title');
    await phone.openTab('common.tabs.Evaluator');
    await phone.captureState('people-without-profile');
    await phone.pressButtons('profiler.positions.profileOne');
    await phone.captureState('position-chooser');
    await phone.page.getByRole('radio').first().click();
    await phone.captureState('profile', 'profiler.profile.emptyHint');
    await phone.pressButtons('profiler.profile.useSuggested', 'common.save');
    await phone.captureState('people-with-toast', 'profiler.profile.saved');

    await phone.pressButtons('evaluator.people.add');
    await phone.fillField('common.name', 'Ana Ribeiro');
    await phone.pressButtons('common.save');
    await phone.waitForToastEnd('evaluator.personForm.added');
    await phone.pressButtons('results.ranking.of');
    await phone.captureState('ranking', 'results.ranking.emptyTitle');
    await phone.pressButtons('common.back', /^Ana Ribeiro/);
    await phone.captureState('history', 'results.history.emptyTitle');
    await phone.goBack();
    await phone.openTab('common.kinds.candidate');
    await phone.captureState('candidates');
  });

  test('sharing without records', async ({launchApp}) => {
    const phone = await launchNewInstall(launchApp);
    await phone.openTab('common.tabs.Share');
    await phone.capturePages('share');
    await phone.pressButtons('report.title');
    await phone.capturePages('summary', 'report.overview.emptyTitle');
    await phone.pressButtons('common.back', 'files.export.title');
    await phone.captureState('export-evaluations');
    await phone.openTab('files.export.profiles.tab');
    await phone.captureState('export-profiles');
  });

  test('workspace without evaluations', async ({launchAppAs}) => {
    const phone = await launchAppAs('evaluator', {hasSampleData: false});
    await phone.pressButtons('sync.submit.title');
    await phone.captureState('submit', 'sync.submit.emptyTitle');

    await phone.pressButtons(
      'common.back',
      /^Northside Stores/,
      'account.switch.title',
      'account.create.title',
    );
    await phone.fillField('account.workspaceName', 'Hiring panel');
    await phone.pressButtons('account.create.action');
    await phone.waitForToastEnd('account.create.done');
    await phone.pressButtons('common.back', 'report.title');
    await phone.captureState('report-overview', 'report.overview.emptyTitle');
    await phone.openTab('report.people.title');
    await phone.captureState('report-people', 'report.overview.emptyTitle');
    await phone.pressButtons('report.people.unevaluated');
    await phone.captureState('report-unevaluated');
    await phone.pressButtons('common.back', 'sync.publish.title');
    await phone.openTab('sync.collections.people');
    await phone.captureState('publish-people');
    await phone.pressButtons('common.back', 'sync.pull.title');
    await phone.captureState('pull', 'sync.pull.nothingPublished');
  });

  test('all positions deleted', async ({launchApp}) => {
    const phone = await launchNewInstall(launchApp);
    await updateEntries(phone.page, (json, key) =>
      key.startsWith('positions/') ? JSON.stringify({...JSON.parse(json), deleted: true}) : json,
    );
    await phone.page.reload();
    await phone.captureState('no-positions', 'profiler.positions.emptyTitle');
  });
});
