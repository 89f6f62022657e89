const {describeVariants, test} = require('./support/fixtures');

const EMAIL = 'marta.silva@northside.example';
const WRONG_CODE = '481072';

describeVariants(() => {
  test('first sign-in', async ({api, launchApp}) => {
    const {readSignInCode} = await import('../../server/testing/testClient.js');
    const phone = await launchApp({apiUrl: api.url});
    await phone.openTab('common.tabs.Share');
    await phone.pressButtons('account.signIn.title');
    await phone.captureState('sign-in');
    await phone.fillField('account.email', EMAIL);
    await phone.setAirplaneMode(true);
    await phone.pressButtons('account.signIn.sendCode');
    await phone.captureState('sign-in-offline', 'apiErrors.network_error');
    await phone.setAirplaneMode(false);

    await phone.pressButtons('account.signIn.sendCode');
    await phone.captureState('code', 'account.code.heading');
    await phone.fillField('account.code.label', WRONG_CODE);
    await phone.captureState('code-error', 'apiErrors.invalid_code');
    await phone.fillField('account.code.label', readSignInCode(api.sentEmails, EMAIL));
    await phone.captureState('name', 'account.name.heading');
    await phone.pressButtons('common.continue');
    await phone.captureState('no-workspace', 'account.chooser.emptyTitle');

    await phone.pressButtons('account.join.title');
    await phone.fillField('account.workspaceCode', 'ZZZZZZZZ');
    await phone.pressButtons('account.join.action');
    await phone.captureState('join-error', 'account.join.unknownCode');
  });

  test('account and an expired session', async ({api, launchAppAs}) => {
    const phone = await launchAppAs('evaluator');
    await phone.pressButtons(/^Marcus Reed/);
    await phone.captureState('details');
    await phone.pressButtons('account.signOut.title');
    await phone.captureState('sign-out');
    await phone.closeSheet('common.cancel');
    await phone.pressButtons('account.deleteAccount.title');
    await phone.captureState('deletion');
    await phone.closeSheet('common.cancel');

    await api.fetchAs('evaluator', 'POST', '/auth/sign-out');
    await phone.pressButtons('common.back', 'sync.pull.title');
    await phone.captureState('session-expired', 'account.signIn.expiredHeading');
    await phone.pressButtons('common.back', 'common.back');
    await phone.captureState('share-signed-out');
    await phone.pressButtons(/^Northside Stores/);
    await phone.captureState('workspace-signed-out', 'account.disconnect.title');
  });
});
