import {buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {buildStandardPosition} from '../../../../server/testing/builders';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressSheetButton,
  pressTab,
} from '../../../testing/userActions';
import {expectText, openShareTab} from '../../../testing/workspace/openShareTab';
import {setUpTestApi} from '../../../testing/workspace/setUpTestApi';

const api = setUpTestApi();

async function openPublishScreen(records = {positions: [buildPosition()], people: [buildPerson()]}) {
  await openShareTab(api, {role: 'compiler', ...records});
  await pressButton(/^Publish standards/);
}

async function publishChoices() {
  await pressButton('Publish');
  await pressSheetButton('Publish now');
}

it('acceptance 11: a published position reaches an evaluator, who cannot rename it', async () => {
  await openPublishScreen();
  await pressCheckbox(/^Barista/);
  await publishChoices();
  await expectText('Standards published');
  screen.unmount();

  await openShareTab(api, {role: 'evaluator'});
  await pressButton(/^Pull standards/);
  await expectText('1 new');
  await pressButton('Done');
  await pressTab('Profiler');
  await pressButton('Actions for Barista');

  await expectText(/only a compiler can change it/);
  expect(screen.queryByRole('button', {name: /Rename/})).not.toBeOnTheScreen();
});

it('choosing a person includes their position', async () => {
  await openPublishScreen();

  await pressTab('People');
  await pressCheckbox(/^Ana Ribeiro/);

  await expectText('1 position · 1 person');
});

it('the current period can be published alone', async () => {
  await openPublishScreen();

  await pressButton(/^Current period/);
  await enterText('Period', 'Annual 2027');
  await pressSheetButton('Done');
  await publishChoices();

  await expectText('Standards published');
  expect(await api.fetchAsCompiler('GET', '/standards')).toMatchObject({
    currentPeriodLabel: 'Annual 2027',
    positions: [],
    people: [],
  });
});

it('a title that the workspace already has is explained', async () => {
  await api.publishStandards({positions: [buildStandardPosition({id: 'position-2'})]});
  await openPublishScreen();

  await pressButton('Select all');
  await publishChoices();

  await expectText(/^The workspace already has a position or facet/);
});

it('a 403 says that only a compiler can publish', async () => {
  await openPublishScreen();
  await api.setRole('evaluator', 'compiler');
  await api.setRole('compiler', 'evaluator');

  await pressButton('Select all');
  await publishChoices();

  await expectText(/^Only a compiler can do this/);
});

it('a withdrawn position can be chosen again', async () => {
  await api.publishStandards({positions: [buildStandardPosition()]});
  await openPublishScreen({positions: [buildPosition({origin: 'standard'})]});

  await pressButton('Withdraw Barista');
  await pressSheetButton(/^Withdraw$/);

  expect(await screen.findByRole('checkbox', {name: /^Barista/})).not.toBeChecked();
});

it('unpublished changes are listed until they are discarded', async () => {
  await api.publishStandards({positions: [buildStandardPosition()]});
  await openPublishScreen({
    positions: [buildPosition({title: 'Baker', origin: 'standard', hasUnpublishedChanges: true})],
  });
  await expectText('Baker');

  await pressButton('Discard changes');
  await pressSheetButton('Discard');

  await expectText('No changes waiting');
});
