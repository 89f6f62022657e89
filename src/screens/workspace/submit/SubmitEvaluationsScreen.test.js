import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildScoredSubmission, buildSubmission} from '../../../../server/testing/builders';
import {pressButton, pressSheetButton, pressTab} from '../../../testing/userActions';
import {buildEvaluatedRecords} from '../../../testing/workspace/createPhonePlatform';
import {createErrorFault} from '../../../testing/workspace/createTestNetwork';
import {expectText, openShareTab} from '../../../testing/workspace/openShareTab';
import {setUpTestApi} from '../../../testing/workspace/setUpTestApi';

const api = setUpTestApi();

async function openSubmitScreen(evaluationCount, options) {
  const phone = await openShareTab(api, {
    role: 'evaluator',
    ...buildEvaluatedRecords(evaluationCount),
    ...options,
  });
  await pressButton(/^Submit evaluations/);
  return phone;
}

async function submitSelection() {
  await pressButton(/^Submit \d/);
  await pressSheetButton('Submit now');
}

function storeSubmission(submission) {
  return api.evaluator.fetchBody('POST', `/workspaces/${api.workspace.id}/evaluations`, submission);
}

it('acceptance 10: an offline submit is Pending, then submitted and read-only', async () => {
  const {platform} = await openShareTab(api, {
    role: 'evaluator',
    ...buildEvaluatedRecords(),
    isOnline: false,
  });
  await pressTab('Evaluator');
  await pressButton(/^Ana Ribeiro/);
  await pressButton(/Q4 2026/);

  await pressButton('Submit');
  await pressSheetButton('Submit now');
  await expectText('Pending');
  await act(async () => platform.connectivity.setOnline(true));

  await expectText('Submitted');
  await pressButton('More actions');
  await expectText(/^Submitted evaluations can’t be changed/);
  expect(screen.queryByRole('button', {name: /^(Correct|Delete|Submit)$/})).not.toBeOnTheScreen();
});

it('only the checked evaluations are submitted', async () => {
  await openSubmitScreen(3);

  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  await submitSelection();

  await expectText('Choose at least one evaluation.');
  expect(await api.listEvaluations()).toHaveLength(2);
});

it('the sync bar counts the evaluations that wait for a connection', async () => {
  await openSubmitScreen(2, {isOnline: false});

  await submitSelection();
  await pressButton('Back');
  await pressTab('Profiler');

  await expectText('Offline. 2 evaluations will be sent later.');
});

it('Retry sends a failed entry before its backoff ends', async () => {
  const {network} = await openSubmitScreen(1);
  network.addFault(/evaluations$/, createErrorFault(429, 'rate_limited', {'retry-after': '300'}));
  await submitSelection();
  await expectText('The server is busy. 1 evaluation will be sent later.');

  await pressButton('Retry');

  await expectText('Nothing left to submit');
});

it('the evaluation of an erased person is rejected with the reason', async () => {
  await storeSubmission(buildSubmission({id: 'earlier-evaluation'}));
  await api.fetchAsCompiler('DELETE', '/people/person-1');
  await openSubmitScreen(1);

  await submitSelection();

  await expectText(/^A compiler erased this person/);
});

it('an adopted version is shown with the score that it replaced', async () => {
  await storeSubmission(buildScoredSubmission(60));
  await openSubmitScreen(1);

  await submitSelection();

  await expectText('60.0');
  await expectText(/The score here was 76\.0/);
});
