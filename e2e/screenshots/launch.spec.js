const {describeVariants, test} = require('./support/fixtures');
const {failReads, failWrites, suspendReads, writeEntries} = require('./support/phoneStorage');

describeVariants(() => {
  test('onboarding', async ({launchApp}) => {
    const phone = await launchApp({hasSampleData: false});
    await phone.captureState('onboarding-profile', 'settings.onboarding.skip');
    await phone.pressButtons('settings.onboarding.next');
    await phone.captureState('onboarding-rating');
    await phone.pressButtons('settings.onboarding.next');
    await phone.captureState('onboarding-ranking', 'settings.onboarding.start');
  });

  test('slow storage', async ({launchApp}) => {
    const phone = await launchApp({hasSampleData: false});
    await suspendReads(phone.page);
    await phone.page.reload();
    await phone.captureState('loading', 'common.loading');
  });

  test('unavailable storage', async ({launchApp}) => {
    const phone = await launchApp({hasSampleData: false});
    await failReads(phone.page);
    await phone.page.reload();
    await phone.captureState('read-failure', 'common.storage.readFailed.title');
  });

  test('damaged, full and newer storage', async ({launchApp}) => {
    const phone = await launchApp();
    await writeEntries(phone.page, {'evaluations/sample-1-0': '{"id":'});
    await phone.page.reload();
    await phone.captureState('unreadable-record', 'common.storage.unreadableRecords');

    await failWrites(phone.page);
    await phone.pressButtons('settings.title', 'settings.userName.title');
    await phone.fillField('common.name', 'Marta Souza');
    await phone.closeSheet('common.save');
    await phone.captureState('write-failure', 'common.storage.writeFailed');

    await phone.page.reload();
    await writeEntries(phone.page, {formatVersion: '99'});
    await phone.page.reload();
    await phone.captureState('newer-format', 'common.storage.newerFormat.title');
  });
});
