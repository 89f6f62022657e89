const {describeVariants, test} = require('./support/fixtures');

describeVariants(() => {
  test('people list', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openTab('common.tabs.Evaluator');
    await phone.capturePages('people', 'evaluator.people.progress.done');
    await phone.pressButtons('evaluator.personForm.team');
    await phone.captureState('team-filter');
    await phone.chooseOption(/^Downtown/);
    await phone.pressButtons('evaluator.people.progress.notStarted');
    await phone.captureState('people-filtered');
    await phone.pressButtons('evaluator.people.progress.notStarted');
    await phone.fillSearch('Zacharias');
    await phone.captureState('people-no-match', 'common.search.noMatchTitle');
  });

  test('person form', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openPerson('Ana Ribeiro');
    await phone.pressButtons('evaluator.personForm.editTitle');
    await phone.capturePages('person-form');
    const existingName = await phone.getControl('textbox', 'common.name').inputValue();
    await phone.pressButtons('common.back', 'common.back', 'evaluator.people.add', 'common.save');
    await phone.captureState('person-form-errors', 'common.validation.nameRequired');
    await phone.fillField('common.name', existingName);
    await phone.pressButtons('evaluator.personForm.position');
    await phone.captureState('position-dropdown');
    await phone.chooseOption(/^Sales Associate/);
    await phone.pressButtons('common.save');
    await phone.captureState('namesake', 'evaluator.personForm.namesakeTitle');
  });

  test('rating an employee', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openPerson('Noah Fischer');
    await phone.pressButtons('results.history.continueDraft');
    await phone.capturePages('rating', 'evaluator.rating.remaining');
    await phone.pressButtons('evaluator.rating.periodAndDate');
    await phone.captureState('rating-period');
    await phone.pressButtons('common.done', 'common.help');
    await phone.captureState('rating-help');
    await phone.closeSheet();

    const increaseButtons = phone.page.getByRole('button', {name: phone.getPattern('common.increase')});
    for (const button of await increaseButtons.all()) {
      await button.click();
    }
    await phone.pressButtons('evaluator.rating.complete');
    await phone.captureState('rating-completed', 'results.result.outOf');
  });

  test('rating a candidate', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openPerson('Daniel Okafor');
    await phone.pressButtons('results.history.newEvaluation');
    await phone.captureState('interview', 'evaluator.rating.remaining');
    await phone.pressButtons('evaluator.rating.addNote');
    await phone.fillField('evaluator.rating.noteOn', 'Gave two examples from his last job.');
    await phone.captureState('interview-note');
  });
});
