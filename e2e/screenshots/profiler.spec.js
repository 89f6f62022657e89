const {dragHorizontally} = require('../support/touchGestures');
const {describeVariants, test} = require('./support/fixtures');

describeVariants(() => {
  test('position list', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.capturePages('positions', 'common.unprofiled');
    await phone.fillSearch('Astronaut');
    await phone.captureState('positions-no-match');
    await phone.pressButtons('common.search.showAll', 'profiler.positions.add', 'common.save');
    await phone.captureState('position-title-error', 'profiler.positions.titleRequired');
    await phone.closeSheet();
    await dragHorizontally(phone.getControl('button', /^Cashier/), {startFraction: 0.8, endFraction: 0.1});
    await phone.captureState('position-swiped');
  });

  test('position deletion', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openRowMenu('Cashier');
    await phone.captureState('position-menu');
    await phone.pressButtons('common.delete');
    await phone.captureState('deletion-blocked', 'profiler.deletion.blockedTitle');
    await phone.closeSheet('profiler.deletion.reassign');
    await phone.captureState('reassign', 'profiler.reassign.hint');
    await phone.pressButtons('profiler.reassign.target');
    await phone.chooseOption(/^Store Manager/);
    await phone.pressButtons('profiler.reassign.move');
    await phone.captureState('reassign-done', 'profiler.reassign.doneTitle');
    await phone.pressButtons('profiler.reassign.deletePosition');
    await phone.captureState('deletion-confirmation');
  });

  test('position profile', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.pressButtons(/^Sales Associate/);
    await phone.captureState('profile', 'profiler.profile.shares');
    await phone.pressButtons('profiler.facets.add', 'common.save');
    await phone.captureState('facet-form-error', 'common.validation.nameRequired');
    await phone.fillField('common.name', 'Merchandising and window presentation');
    await phone.pressButtons('profiler.facetForm.addGuide');
    await phone.capturePages('facet-form');
    await phone.pressButtons('common.save');
    await phone.waitForToastEnd('profiler.facets.saved');
    await phone.capturePages('profile-custom-facet');
    await phone.goBack();
    await phone.captureState('unsaved-changes');
    await phone.closeSheet('common.unsavedChanges.keep');
    await phone.pressButtons('common.save');

    await phone.openTab('profiler.facets.title');
    await phone.openRowMenu('Merchandising');
    await phone.pressButtons('common.delete');
    await phone.captureState('facet-in-use', 'profiler.facets.inUseTitle');
  });

  test('facet list', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.openTab('profiler.facets.title');
    await phone.captureState('facets');
    await phone.pressButtons(/^Adaptabili/);
    await phone.capturePages('facet-read-only', 'profiler.facetForm.guide');
    await phone.pressButtons('common.moreActions');
    await phone.captureState('facet-menu');
  });
});
