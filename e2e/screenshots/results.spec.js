const {describeVariants, test} = require('./support/fixtures');

async function openRanking(launchApp) {
  const phone = await launchApp();
  await phone.openPerson('Ana Ribeiro');
  await phone.pressButtons('common.moreActions', 'results.ranking.open');
  return phone;
}

describeVariants(() => {
  test('history and result', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openPerson('Ana Ribeiro');
    await phone.capturePages('history', 'results.history.evaluations');
    await phone.pressButtons(/82[.,]3$/);
    await phone.capturePages('result', 'results.result.outOf');
    await phone.pressButtons('common.moreActions');
    await phone.captureState('result-menu');
    await phone.pressButtons('common.delete');
    await phone.captureState('result-deletion', 'results.deletion.title');
    await phone.closeSheet('common.cancel');
    await phone.pressButtons('common.moreActions', 'results.result.correct');
    await phone.captureState('correction', 'evaluator.rating.saveCorrection');
  });

  test('actions on a person', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openPerson('Noah Fischer');
    await phone.captureState('history-draft', 'results.history.continueDraft');
    await phone.goBack();
    await phone.openPerson('Daniel Okafor');
    await phone.pressButtons('common.moreActions');
    await phone.captureState('person-menu');
    await phone.pressButtons('results.person.hire');
    await phone.captureState('hire-confirmation', 'results.person.hireTitle');
    await phone.closeSheet('common.cancel');
    await phone.pressButtons('common.moreActions', 'common.delete');
    await phone.captureState('person-deletion', 'common.deleteNamed');
  });

  test('ranking', async ({launchApp}) => {
    const phone = await openRanking(launchApp);
    await phone.captureState('ranking', 'results.ranking.latestOnly');
    await phone.pressButtons('results.ranking.dateRange');
    await phone.captureState('ranking-date-range');
    await phone.pressButtons('common.done', 'results.ranking.latestOnly', 'results.compare.title');
    await phone.pressControl('checkbox', /Ana Ribeiro/);
    await phone.captureState('ranking-selection');

    await phone.pressControl('checkbox', /Daniel Okafor/);
    await phone.pressButtons('results.compare.title');
    await phone.capturePages('compare-two', 'results.byFacet');
    await phone.goBack();
    await phone.pressControl('checkbox', /Priya Nair/);
    await phone.pressButtons('results.compare.title');
    await phone.captureState('compare-three', 'results.byFacet');
    await phone.goBack();
    await phone.pressControl('checkbox', /Tom Walsh/);
    await phone.captureState('error-toast', 'results.compare.limitReached');
  });

  test('reversed date range', async ({launchApp}) => {
    const phone = await openRanking(launchApp);
    await phone.pressButtons('results.ranking.dateRange');
    await phone.getControl('combobox', /year/).selectOption(String(new Date().getFullYear() + 1));
    await phone.pressButtons('common.done');
    await phone.captureState('ranking-no-match', 'results.ranking.reversedRange');
  });
});
