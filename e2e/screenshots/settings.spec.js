const {describeVariants, test} = require('./support/fixtures');

describeVariants(() => {
  test('settings and their sheets', async ({launchApp}) => {
    const phone = await launchApp();
    await phone.pressButtons('settings.title');
    await phone.capturePages('list', 'settings.about');
    await phone.pressButtons('settings.userName.title');
    await phone.captureState('name');
    await phone.closeSheet();
    await phone.pressButtons('settings.language.title');
    await phone.captureState('language');
    await phone.closeSheet();
    await phone.pressButtons('settings.appearance.title');
    await phone.captureState('appearance');
    await phone.closeSheet();
    await phone.pressButtons('common.help');
    await phone.captureState('help');
  });
});
