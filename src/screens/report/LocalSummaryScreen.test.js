import {screen} from '@testing-library/react-native';
import {buildStaffRecords} from '../../testing/buildStaffRecords';
import {listLabels} from '../../testing/listLabels';
import {renderApp} from '../../testing/renderApp';
import {pressButton, pressTab} from '../../testing/userActions';

const STAFF = buildStaffRecords([
  {name: 'Ana', values: [90, 90]},
  {name: 'Ben', values: [0, 0], evaluation: {evaluatorName: 'Marta Silva'}},
  {name: 'Cara', values: [100, 100], evaluation: {status: 'draft', score: null, profileSnapshot: []}},
]);

async function openLocalSummary() {
  const platform = await renderApp(STAFF);
  await pressTab('Share');
  await pressButton(/^Summary/);
  return platform;
}

it('averages local and imported scores, and only counts drafts', async () => {
  await openLocalSummary();
  expect(listLabels(/: \d+$/)).toEqual(['Draft: 1', 'Complete: 2', 'Submitted: 0']);
  expect(screen.getByLabelText('Barista, 2 evaluations, 45.0')).toBeOnTheScreen();
});

it('shares the summary as a PDF', async () => {
  const {sharing} = await openLocalSummary();
  await pressButton('Share PDF');
  expect(sharing.sharedPdfs[0].html).toMatch(/Barista.*45\.0/s);
});

it('ignores Share PDF while the previous PDF is being made', async () => {
  const {sharing} = await openLocalSummary();
  sharing.sharePdf.mockReturnValue(new Promise(() => {}));
  await pressButton('Share PDF');
  await pressButton('Share PDF');
  expect(sharing.sharePdf).toHaveBeenCalledTimes(1);
});
