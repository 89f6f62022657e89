const {describeVariants, test} = require('./support/fixtures');

describeVariants(() => {
  test('workspace details', async ({launchAppAs}) => {
    const phone = await launchAppAs('compiler');
    await phone.capturePages('share-compiler');
    await phone.pressButtons(/^Northside Stores/);
    await phone.capturePages('details', 'account.invite.action');
    await phone.pressButtons('account.newCode.title');
    await phone.captureState('new-code');
    await phone.closeSheet('common.cancel');
    await phone.pressButtons('account.deleteWorkspace.title');
    await phone.captureState('deletion');
    await phone.closeSheet();
    await phone.pressButtons('account.leave.title');
    await phone.captureState('leave');
    await phone.closeSheet('account.leave.action');
    await phone.captureState('leave-refused', 'apiErrors.last_compiler');
  });

  test('members', async ({api, launchAppAs}) => {
    const phone = await launchAppAs('compiler');
    await phone.setAirplaneMode(true);
    await phone.pressButtons(/^Northside Stores/, 'account.members.title');
    await phone.captureState('members-offline', 'sync.noConnection');
    await phone.setAirplaneMode(false);
    api.setSlow(true);
    await phone.pressButtons('common.retry');
    await phone.captureState('members-loading');
    api.setSlow(false);
    await phone.captureState('members', 'account.members.count');
    await phone.openRowMenu('Aisha Bello');
    await phone.captureState('member-menu');
    await phone.pressButtons('account.members.promote.title');
    await phone.captureState('member-promotion', 'account.members.promote.confirmTitle');
    await phone.closeSheet('common.cancel');
    await phone.openRowMenu('Aisha Bello');
    await phone.pressButtons('account.members.remove.title');
    await phone.captureState('member-removal', 'account.members.remove.confirmTitle');
  });

  test('second workspace', async ({launchAppAs}) => {
    const phone = await launchAppAs('evaluator');
    await phone.pressButtons(/^Northside Stores/, 'account.switch.title', 'account.create.title');
    await phone.fillField('account.workspaceName', 'Hiring panel');
    await phone.captureState('create');
    await phone.pressButtons('account.create.action');
    await phone.waitForToastEnd('account.create.done');
    await phone.pressButtons('account.members.title');
    await phone.captureState('only-member', 'account.members.count');
    await phone.pressButtons('common.back', 'account.switch.title');
    await phone.captureState('chooser', 'account.chooser.current');
    await phone.pressButtons(/^Northside Stores/);
    await phone.captureState('switch');
  });

  test('lost access', async ({api, launchAppAs}) => {
    const phone = await launchAppAs('compiler');
    await api.setRole({loginName: 'evaluator', role: 'compiler'});
    await api.setRole({loginName: 'compiler', role: 'evaluator'});
    await phone.pressButtons('report.title');
    await phone.captureState('compilers-only', 'account.compilersOnly');

    await api.fetchAs('evaluator', 'DELETE', api.workspacePath);
    await phone.pressButtons('common.back', 'sync.pull.title');
    await phone.captureState('disconnected', 'sync.notices.disconnected');
  });
});
