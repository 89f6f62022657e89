import {act, screen} from '@testing-library/react-native';
import {buildScoredSubmission} from '../../server/testing/builders';
import {launchApp} from './renderApp';
import {pressButton, pressTab} from './userActions';
import {createPhonePlatform} from './workspace/createPhonePlatform';

/** Submits `score` for the person `personName`, whose id is that name, as the test login `loginName`. */
export function submitScore(api, {loginName = 'evaluator', personName, score, ...overrides}) {
  const submission = buildScoredSubmission(score, {
    id: `${loginName}-${personName}`,
    personId: personName,
    personName,
    ...overrides,
  });
  return api[loginName].fetchBody('POST', `/workspaces/${api.workspace.id}/evaluations`, submission);
}

/** Launches the compiler's phone on the Share tab, and returns its `{platform, network}`. */
export async function launchCompilerPhone(api) {
  const phone = await createPhonePlatform(api, {role: 'compiler'});
  await launchApp(phone.platform);
  await act(phone.network.waitUntilIdle);
  await pressTab('Share');
  return phone;
}

export async function openReport(api, tabName = 'Overview') {
  const phone = await launchCompilerPhone(api);
  await pressButton(/^Summary report/);
  await screen.findByLabelText(/^Submitted: /);
  await pressTab(tabName);
  return phone;
}
