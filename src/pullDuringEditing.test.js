import {buildDraft} from '@facetwise/domain/testing/builders.js';
import {act, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {buildStandardPerson, buildStandardPosition} from '../server/testing/builders';
import {enqueuePull} from './redux/slices/syncQueueSlice';
import {buildPersonRecords} from './testing/buildStaffRecords';
import {launchApp} from './testing/renderApp';
import {openHistory, openProfile, openRating} from './testing/screenPaths';
import {chooseHeaderMenuItem, pressButton, pressSheetButton} from './testing/userActions';
import {createPhonePlatform} from './testing/workspace/createPhonePlatform';
import {setUpTestApi} from './testing/workspace/setUpTestApi';

const api = setUpTestApi();

const STANDARDS = {positions: [buildStandardPosition()], people: [buildStandardPerson()]};
const EQUAL_WEIGHTS = {
  positions: [
    buildStandardPosition({
      profile: [
        {facetId: 'teamwork', weight: 5},
        {facetId: 'creativity', weight: 5},
      ],
    }),
  ],
};

/** Returns a function that publishes `standards` and pulls them without leaving the current screen. */
async function launchPhone(options) {
  const {platform, network} = await createPhonePlatform(api, {role: 'evaluator', ...options});
  await launchApp(platform);
  return async function pullStandards(standards) {
    await act(async () => {
      await api.publishStandards(standards);
      screen.UNSAFE_getByType(Provider).props.store.dispatch(enqueuePull());
      await network.waitUntilIdle();
    });
  };
}

it('scores an open draft against the pulled weights', async () => {
  const pullStandards = await launchPhone(buildPersonRecords([buildDraft()]));
  await openRating();
  await pullStandards(EQUAL_WEIGHTS);
  await pressButton('Complete');
  // (90 + 20) / 2
  expect(screen.getByLabelText('55.0 out of 100')).toBeOnTheScreen();
});

it('shows the pulled weights in a compiler’s unedited profile', async () => {
  const pullStandards = await launchPhone({role: 'compiler'});
  await pullStandards(STANDARDS);
  await openProfile();
  await pullStandards(EQUAL_WEIGHTS);
  expect(screen.getAllByText('50%')).toHaveLength(2);
});

it('shows the pulled values in a compiler’s unedited person form', async () => {
  const pullStandards = await launchPhone({role: 'compiler'});
  await pullStandards(STANDARDS);
  await openHistory();
  await pressButton('Edit person');
  await pullStandards({people: [buildStandardPerson({team: 'North'})]});
  expect(screen.getByLabelText('Team')).toHaveDisplayValue('North');
});

it('closes the screens of a withdrawn person', async () => {
  const pullStandards = await launchPhone();
  await pullStandards(STANDARDS);
  await openRating();
  await pullStandards({people: [{id: 'person-1', deleted: true}]});
  expect(await screen.findByText('No people yet')).toBeOnTheScreen();
});

it('reports a deletion as refused if the person became a standard during its confirmation', async () => {
  const pullStandards = await launchPhone(buildPersonRecords());
  await openHistory();
  await chooseHeaderMenuItem('Delete');
  await pullStandards(STANDARDS);
  await pressSheetButton('Delete');
  expect(screen.getByText(/^That change could not be made/)).toBeOnTheScreen();
});
