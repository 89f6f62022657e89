// Two phones against the production server, PostgreSQL and an SMTP listener.
const {expect, test} = require('./support/fixtures');
const {setAirplaneMode} = require('./support/phoneActions');

let stack;

test.beforeEach(async () => {
  const {startProductionStack} = await import('../server/testing/productionStack.js');
  stack = await startProductionStack();
});

test.afterEach(() => stack.stop());

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

function openTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).click();
}

function expectText(page, text) {
  return expect(page.getByText(text, {exact: true}).filter({visible: true}).first()).toBeVisible();
}

async function signIn(page, {email, displayName}) {
  const {readSignInCode} = await import('../server/testing/testClient.js');
  await openTab(page, 'Share');
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await pressButton(page, 'Send code');
  await expectText(page, 'Check your email');
  await page.getByRole('textbox', {name: 'Six-digit code'}).fill(readSignInCode(stack.sentEmails, email));
  await page.getByRole('textbox', {name: 'Name'}).fill(displayName);
  await pressButton(page, 'Continue');
}

/** Returns the join code. */
async function createWorkspace(page) {
  await pressButton(page, /^Create a workspace/);
  await page.getByRole('textbox', {name: 'Workspace name'}).fill('Northside Stores');
  await pressButton(page, 'Create');
  const code = await page.getByText(/^[A-Z2-9]{8}$/).textContent();
  await pressButton(page, 'Back');
  return code;
}

async function publishPerson(page, namePattern) {
  await pressButton(page, /^Publish standards/);
  await openTab(page, 'People');
  await page.getByRole('checkbox', {name: namePattern}).click();
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');
  await expectText(page, 'Standards published');
  await pressButton(page, 'Back');
}

/** The evaluator joins an empty workspace, and pulls after the compiler has published Ana and her position. */
async function openTeamPhones(openPhone) {
  const compiler = await openPhone({apiUrl: stack.url, hasSampleData: true});
  await signIn(compiler, {email: 'helen@northside.example', displayName: 'Helen Park'});
  const code = await createWorkspace(compiler);

  const evaluator = await openPhone({apiUrl: stack.url});
  await pressButton(evaluator, 'Skip');
  await signIn(evaluator, {email: 'marcus@northside.example', displayName: 'Marcus Reed'});
  await pressButton(evaluator, /^Join a workspace/);
  await evaluator.getByRole('textbox', {name: 'Workspace code'}).fill(code);
  await pressButton(evaluator, 'Join');
  await expectText(evaluator, 'Standards are up to date');
  await pressButton(evaluator, 'Done');

  await publishPerson(compiler, /^Ana Ribeiro/);
  await pressButton(evaluator, /^Pull standards/);
  await expectText(evaluator, 'Sales Associate (local)');
  await pressButton(evaluator, 'Done');
  return {compiler, evaluator};
}

async function completeEvaluation(page, namePattern) {
  await openTab(page, 'Evaluator');
  await pressButton(page, namePattern);
  await pressButton(page, 'New evaluation');
  const increaseButtons = page.getByRole('button', {name: /^Increase/});
  await increaseButtons.first().waitFor();
  for (const button of await increaseButtons.all()) {
    await button.click();
  }
  await pressButton(page, 'Complete');
}

test('acceptance 11: a pulled position cannot be renamed by the evaluator', async ({openPhone}) => {
  const {evaluator} = await openTeamPhones(openPhone);

  await openTab(evaluator, 'Profiler');
  await pressButton(evaluator, 'Actions for Sales Associate');

  await expectText(evaluator, /only a compiler can change it/);
  await expect(evaluator.getByRole('button', {name: /^Rename/})).toHaveCount(0);
});

test('acceptance 10: an offline submit is Pending, then read-only and in the report', async ({openPhone}) => {
  const {compiler, evaluator} = await openTeamPhones(openPhone);
  await setAirplaneMode(evaluator, true);
  await completeEvaluation(evaluator, /^Ana Ribeiro/);

  await pressButton(evaluator, 'Submit');
  await pressButton(evaluator, 'Submit now');
  await expectText(evaluator, 'Pending');
  await setAirplaneMode(evaluator, false);

  await expectText(evaluator, 'Submitted');
  await pressButton(evaluator, 'More actions');
  await expectText(evaluator, /^Submitted evaluations can’t be changed/);
  await pressButton(compiler, /^Summary report/);
  await expect(compiler.getByLabel('Submitted: 1')).toBeVisible();
});
