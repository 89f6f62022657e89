import {buildDraft, buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../testing/createFakePlatform';
import {openFileAction, pressRadio, waitForSharedFiles} from '../../../testing/files/fileActions';
import {renderApp} from '../../../testing/renderApp';
import {
  chooseOption,
  enterText,
  pressButton,
  pressCheckbox,
  pressSheetButton,
  pressTab,
} from '../../../testing/userActions';

const RECORDS = {
  positions: [buildPosition(), buildPosition({id: 'host', title: 'Host'})],
  people: [buildPerson(), buildPerson({id: 'omar', name: 'Omar Haddad', positionId: 'host'})],
  evaluations: [
    buildEvaluation(),
    buildDraft({id: 'draft', personId: 'omar', positionId: 'host', periodLabel: 'Q3 2026'}),
  ],
};

function openExportScreen(platform) {
  return openFileAction('Email export', RECORDS, platform);
}

it('shares the checked evaluations and their profiles as CSV', async () => {
  const platform = await openExportScreen();
  await pressCheckbox(/^Omar Haddad/);
  await pressButton('Export 1 evaluation');
  await pressSheetButton('Share');
  const [evaluationFile, profileFile] = await waitForSharedFiles(platform);
  expect(evaluationFile.name).toMatch(/^facetwise-evaluations-barista-q4-2026-[\d-]{10}\.csv$/);
  expect(evaluationFile.text).toContain(
    '"Ana Ribeiro","employee","Barista","2026-12-14","Q4 2026","Teamwork",8,90,76.0',
  );
  expect(evaluationFile.text).not.toContain('Omar');
  expect(profileFile.text).toContain('"Barista","Teamwork",8,80');
});

it('defaults to semicolons where the region writes decimal commas', async () => {
  const platform = await openExportScreen(createFakePlatform({decimalSeparator: ','}));
  await pressButton('Export 2 evaluations');
  await pressSheetButton('Share');
  expect((await waitForSharedFiles(platform))[0].text).toContain(';8;90;76,0');
});

it.each([
  ['Position', 'Host'],
  ['Period', 'Q3 2026'],
  ['Status', 'Draft'],
])('exports only what the %s filter lists', async (filterTitle, optionLabel) => {
  const platform = await openExportScreen();
  await pressButton(new RegExp(`^${filterTitle}:`));
  await chooseOption(optionLabel);
  await pressButton('Export 1 evaluation');
  await pressSheetButton('Share');
  expect((await waitForSharedFiles(platform))[0].text).not.toContain('Ana Ribeiro');
});

it('preselects the position whose ranking it was opened from', async () => {
  await renderApp(RECORDS);
  await pressTab('Evaluator');
  await pressButton(/Ranking.*Barista/);
  await pressButton(/^Export/);
  expect(await screen.findByRole('button', {name: 'Position: Barista'})).toBeOnTheScreen();
});

it('disables Export while nothing is selected', async () => {
  await openExportScreen();
  await pressCheckbox('Select all');
  expect(screen.getByRole('button', {name: 'Export'})).toBeDisabled();
  expect(screen.getByText('Choose at least one evaluation.')).toBeOnTheScreen();
});

it('exports profiles alone with the chosen separator', async () => {
  const platform = await openExportScreen();
  await pressTab('Profiles only');
  await pressButton('Export 2 profiles');
  await pressRadio(/^Semicolon/);
  await pressSheetButton('Share');
  expect(await waitForSharedFiles(platform)).toMatchObject([
    {text: expect.stringContaining('"Host";"Teamwork";8;80')},
  ]);
});

it("asks for the user's name before the first JSON export", async () => {
  const platform = await openExportScreen();
  await pressButton('Export 2 evaluations');
  await pressRadio(/^JSON/);
  await pressSheetButton('Share');
  await enterText('Name', 'Grace Kim');
  await pressSheetButton('Save');
  const [{text}] = await waitForSharedFiles(platform);
  expect(JSON.parse(text)).toMatchObject({fileType: 'export', authorName: 'Grace Kim', ...RECORDS});
});

it('reports a file that could not be shared', async () => {
  const platform = await openExportScreen();
  platform.sharing.shareFiles.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Export 2 evaluations');
  await pressSheetButton('Share');
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

it('says what to do when there are no evaluations', async () => {
  await openFileAction('Email export');
  expect(await screen.findByText('Rate a person, then export the result here.')).toBeOnTheScreen();
});
