import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {SectionList} from 'react-native';
import {TEST_LOGINS} from '../../../dev/api/testLogins';
import {buildStandardPerson, buildStandardPosition} from '../../../server/testing/builders';
import {listLabels} from '../../testing/listLabels';
import {launchCompilerPhone, openReport, submitScore} from '../../testing/reportSteps';
import {
  chooseOption,
  enterText,
  pressButton,
  pressCheckbox,
  pressSheetButton,
} from '../../testing/userActions';
import {dropRequest} from '../../testing/workspace/createTestNetwork';
import {setUpTestApi} from '../../testing/workspace/setUpTestApi';
import en from '../../translations/en';

const api = setUpTestApi();

/** The evaluator rates each of three people 10 points above the compiler. */
async function submitOverlappingScores() {
  for (const personName of ['Ana', 'Ben', 'Cara']) {
    await submitScore(api, {personName, score: 80});
    await submitScore(api, {personName, score: 70, loginName: 'compiler'});
  }
}

describe('Overview', () => {
  it('averages the submissions that match the period and kind', async () => {
    await submitScore(api, {personName: 'Ana', score: 90});
    await submitScore(api, {personName: 'Ben', score: 60, personKind: 'candidate'});
    await submitScore(api, {personName: 'Cara', score: 0, periodLabel: 'Q3 2026'});
    await openReport(api);
    expect(screen.getByLabelText('Barista, 3 evaluations, 50.0')).toBeOnTheScreen();
    await pressButton('Period: All periods');
    await chooseOption('Q4 2026');
    expect(await screen.findByLabelText('Barista, 2 evaluations, 75.0')).toBeOnTheScreen();
    await pressButton('Kind: Everyone');
    await chooseOption('Candidates');
    expect(await screen.findByLabelText('Teamwork, 60.0')).toBeOnTheScreen();
  });

  it('loads on Retry after a network error', async () => {
    const {network} = await launchCompilerPhone(api);
    network.addFault(/summary/, dropRequest);
    await pressButton(/^Summary report/);
    await pressButton('Retry');
    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
  });

  it('loads after the user renews an expired session', async () => {
    await launchCompilerPhone(api);
    await api.expireSession('compiler');
    await pressButton(/^Summary report/);
    await pressButton('Send code');
    await enterText('Six-digit code', TEST_LOGINS.compiler.code);
    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
  });
});

describe('People', () => {
  it('appends the next page at the end of the list', async () => {
    for (let score = 100; score >= 0; score -= 1) {
      await submitScore(api, {personName: `Person-${score}`, score});
    }
    await openReport(api, 'People');
    fireEvent(await screen.findByText('Person-100'), 'endReached');
    // The list is virtualized, so the last row is in its data but not rendered.
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(SectionList).props.sections[0].data[100]).toMatchObject({
        rank: 101,
        averageScore: 0,
      }),
    );
  });

  it('keeps the rank of a person found by search', async () => {
    await submitScore(api, {personName: 'Ana', score: 90});
    await submitScore(api, {personName: 'Ben', score: 60});
    await openReport(api, 'People');
    await enterText('Search people', 'ben');
    await screen.findByText('Evaluated · 1');
    expect(listLabels(/^Rank \d/)).toEqual(['Rank 2 · Ben · 60.0 · 1 evaluator · Employee · Local']);
  });

  it('shows the adjusted score beside the raw one only on request', async () => {
    await submitOverlappingScores();
    await submitScore(api, {personName: 'Dan', score: 90});
    await openReport(api, 'People');
    expect(await screen.findByLabelText(/Dan · 90\.0 · 1 evaluator/)).toBeOnTheScreen();
    await pressCheckbox('Show adjusted scores');
    // The offset is 5 × 3 / (3 + 0.25) = 4.6.
    expect(screen.getByLabelText(/Dan · 90\.0 · adjusted 85\.4/)).toBeOnTheScreen();
  });

  it('lists published people without an evaluation by team', async () => {
    await api.publishStandards({
      positions: [buildStandardPosition()],
      people: [buildStandardPerson({team: 'North', externalId: 'E-17'})],
    });
    await openReport(api, 'People');
    await pressButton('Not evaluated · 1');
    expect(screen.getByRole('heading', {name: 'North'})).toBeOnTheScreen();
    expect(screen.getByLabelText('Ana Ribeiro, Employee · Barista · E-17')).toBeOnTheScreen();
  });
});

describe('Evaluators', () => {
  it('states how far each evaluator rates from the others', async () => {
    await submitOverlappingScores();
    await openReport(api, 'Evaluators');
    const [compilerText, evaluatorText] = await screen.findAllByText(/^Rates about/);
    expect(compilerText).toHaveTextContent('Rates about 5 points below others');
    expect(evaluatorText).toHaveTextContent('Rates about 5 points above others');
  });

  it('states that one shared person is not enough overlap', async () => {
    await submitScore(api, {personName: 'Ana', score: 90});
    await submitScore(api, {personName: 'Ana', score: 40, loginName: 'compiler'});
    await openReport(api, 'Evaluators');
    expect(await screen.findAllByText('Not enough overlap to compare')).toHaveLength(2);
  });
});

describe('workspace CSV', () => {
  async function exportCsv() {
    await pressButton('Export');
    await pressSheetButton(/^Evaluations as CSV/);
  }

  beforeEach(() => submitScore(api, {personName: 'Ana', score: 90}));

  it('has one row per rating of the chosen period', async () => {
    await submitScore(api, {personName: 'Ben', score: 60, periodLabel: 'Q3 2026'});
    const {platform} = await openReport(api);
    await pressButton('Period: All periods');
    await chooseOption('Q4 2026');
    await exportCsv();
    await waitFor(() => expect(platform.sharing.sharedFiles).toHaveLength(1));
    const [, ...rows] = platform.sharing.sharedFiles[0].text.replaceAll('"', '').trim().split('\r\n');
    expect(rows).toEqual([
      'Ana,employee,Barista,2026-12-14,Q4 2026,Teamwork,8,90,90.0,Marcus Reed,,,',
      'Ana,employee,Barista,2026-12-14,Q4 2026,Creativity,2,90,90.0,Marcus Reed,,,',
    ]);
  });

  it('reports a failed download as a network error', async () => {
    const {network} = await openReport(api);
    network.addFault(/evaluations/, dropRequest);
    await exportCsv();
    expect(await screen.findByText(en.apiErrors.network_error)).toBeOnTheScreen();
  });
});
