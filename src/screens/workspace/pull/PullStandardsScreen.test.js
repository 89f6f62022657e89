import {buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {act, screen, within} from '@testing-library/react-native';
import {buildStandardPerson, buildStandardPosition} from '../../../../server/testing/builders';
import {openRating} from '../../../testing/screenPaths';
import {pressButton, pressSheetButton, pressTab} from '../../../testing/userActions';
import {buildEvaluatedRecords} from '../../../testing/workspace/createPhonePlatform';
import {expectText, openShareTab} from '../../../testing/workspace/openShareTab';
import {setUpTestApi} from '../../../testing/workspace/setUpTestApi';

const api = setUpTestApi();

beforeEach(() =>
  api.publishStandards({
    positions: [buildStandardPosition({id: 'standard-position'})],
    people: [buildStandardPerson({id: 'standard-person', positionId: 'standard-position'})],
  }),
);

async function pullStandards(options) {
  const phone = await openShareTab(api, {role: 'evaluator', ...options});
  await pressButton(/^Pull standards/);
  return phone;
}

it('an offline pull is pending until the connection returns', async () => {
  const {platform} = await pullStandards({isOnline: false});
  await expectText('Pending');

  await act(async () => platform.connectivity.setOnline(true));

  await expectText('Standards are up to date');
});

it('an evaluator with no people can pull from the People list', async () => {
  await openShareTab(api, {role: 'evaluator'});
  await pressTab('Evaluator');

  await pressButton('Pull standards');
  await pressButton('Done');

  await expectText('Ana Ribeiro');
});

it('an evaluator can pull a missing profile from the Rating screen', async () => {
  await openShareTab(api, {
    role: 'evaluator',
    positions: [buildPosition({id: 'standard-position', origin: 'standard', profile: []})],
    people: [buildPerson({id: 'standard-person', origin: 'standard', positionId: 'standard-position'})],
  });
  await openRating();

  await pressButton('Pull standards');
  await pressButton('Done');

  await expectText('0 of 2 rated');
});

it('one tap removes a renamed position that was never used', async () => {
  await pullStandards({positions: [buildPosition()]});
  await expectText('Barista (local)');

  await pressButton('Remove 1 unused position');

  expect(screen.queryByText('Barista (local)')).not.toBeOnTheScreen();
});

it('a renamed position that has a person is not offered for removal', async () => {
  await pullStandards({positions: [buildPosition()], people: [buildPerson()]});

  await expectText('Barista (local)');
  expect(screen.queryByRole('button', {name: /^Remove/})).not.toBeOnTheScreen();
});

it("a local person's evaluations move to the standard namesake", async () => {
  await pullStandards(buildEvaluatedRecords());

  await pressButton('Move 1 evaluation');
  await pressSheetButton('Move');
  await pressButton('Done');
  await pressTab('Evaluator');

  const personRow = within(screen.getByRole('button', {name: /^Ana Ribeiro/}));
  expect(personRow.getByText('Standard')).toBeOnTheScreen();
  expect(personRow.getByText('76.0')).toBeOnTheScreen();
});

it('an item that another compiler also changed is named', async () => {
  const changedPosition = buildPosition({
    id: 'standard-position',
    title: 'Baker',
    origin: 'standard',
    hasUnpublishedChanges: true,
  });

  await pullStandards({role: 'compiler', positions: [changedPosition]});

  await expectText('Also changed by another compiler');
  await expectText('Baker');
});
