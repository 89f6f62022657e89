import {
  buildDraft,
  buildEvaluation,
  buildPerson,
  buildPosition,
  buildScoredFields,
} from '@facetwise/domain/testing/builders.js';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildPersonRecords} from '../../../testing/buildStaffRecords';
import {readStoredRecords, relaunchApp, renderApp} from '../../../testing/renderApp';
import {openRating, openResult} from '../../../testing/screenPaths';
import {
  chooseHeaderMenuItem,
  dragSlider,
  enterText,
  findSlider,
  pickDate,
  pressButton,
  pressButtonTwice,
  pressSheetButton,
} from '../../../testing/userActions';

async function startRating(records = buildPersonRecords()) {
  const platform = await renderApp(records);
  await openRating();
  return platform;
}

async function readStoredValues(platform) {
  const evaluations = await readStoredRecords(platform, 'evaluations');
  return evaluations.flatMap(({ratings}) => ratings.map(rating => rating.value));
}

describe('slider', () => {
  it('updates the guide and the provisional score during a drag without storing', async () => {
    const platform = await startRating();
    const slider = await findSlider('Teamwork');
    fireEvent(slider, 'slidingStart');
    fireEvent(slider, 'valueChange', 30);
    expect(screen.getByText('Developing. Cooperates only when asked to.')).toBeOnTheScreen();
    expect(screen.getByText('30.0')).toBeOnTheScreen();
    expect(await readStoredValues(platform)).toEqual([]);
  });

  it('stores a keyboard change, which has no slidingComplete event', async () => {
    const platform = await startRating();
    const slider = await findSlider('Teamwork');
    await act(async () => fireEvent(slider, 'valueChange', 54.999));
    expect(await readStoredValues(platform)).toEqual([55]);
  });

  it('is adjustable by a screen reader', async () => {
    await startRating(buildPersonRecords([buildDraft()]));
    const slider = screen.getByRole('adjustable', {name: 'Teamwork', value: {text: '90%'}});
    await act(async () => fireEvent(slider, 'accessibilityAction', {nativeEvent: {actionName: 'increment'}}));
    expect(slider).toHaveAccessibilityValue({text: '95%'});
  });

  it('returns to Not rated when cleared', async () => {
    await startRating(buildPersonRecords([buildDraft()]));
    await pressButton('Clear rating: Teamwork');
    expect(screen.getByRole('adjustable', {name: 'Teamwork'})).toHaveAccessibilityValue({text: 'Not rated'});
    expect(screen.getByText('Rate 1 more facet to complete.')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('is not stored while untouched', async () => {
    const platform = await startRating();
    await pressButton('Save draft');
    expect(await readStoredRecords(platform, 'evaluations')).toEqual([]);
  });

  it('keeps a rating of 0, a note and the comment when the app is stopped', async () => {
    const platform = await startRating();
    await dragSlider('Teamwork', 0);
    await pressButton('Add note: Teamwork');
    await enterText('Note on Teamwork', 'Left the shift early.');
    await enterText('Overall comment', 'Review in May.');
    await relaunchApp(platform);
    await openRating();
    expect(screen.getByRole('adjustable', {name: 'Teamwork'})).toHaveAccessibilityValue({text: '0%'});
    expect(screen.getByLabelText('Note on Teamwork')).toHaveDisplayValue('Left the shift early.');
    expect(screen.getByLabelText('Overall comment')).toHaveDisplayValue('Review in May.');
  });

  it('stores the entered period and the local calendar date', async () => {
    const platform = await startRating();
    await pressButton(/^Period and date/);
    await pickDate(new Date(2026, 2, 31, 22, 30));
    await enterText('Period', 'Probation');
    expect(await readStoredRecords(platform, 'evaluations')).toMatchObject([
      {periodLabel: 'Probation', date: '2026-03-31'},
    ]);
  });

  it('mentions the rating of a removed facet and does not score it', async () => {
    const positions = [buildPosition({profile: [{facetId: 'teamwork', weight: 8}]})];
    await startRating({...buildPersonRecords([buildDraft()]), positions});
    expect(screen.getByText(/^No longer in this profile: Creativity/)).toBeOnTheScreen();
    expect(screen.getByText('90.0')).toBeOnTheScreen();
  });

  it('leads to the profile first if the position has none', async () => {
    await startRating({people: [buildPerson({positionId: 'driver'})]});
    await pressButton('Choose facets');
    await pressButton('Use suggested');
    await pressButton('Save');
    expect(screen.getByText('0 of 4 rated')).toBeOnTheScreen();
  });
});

describe('Complete', () => {
  it('counts a rating of 0 in the score', async () => {
    await startRating();
    await dragSlider('Teamwork', 100);
    await dragSlider('Creativity', 0);
    await pressButton('Complete');
    expect(screen.getByLabelText('80.0 out of 100')).toBeOnTheScreen();
  });

  it('reports no error on a double tap', async () => {
    await startRating(buildPersonRecords([buildDraft()]));
    await pressButtonTwice('Complete');
    expect(screen.getByLabelText('76.0 out of 100')).toBeOnTheScreen();
    expect(screen.queryByText(/could not be made/)).not.toBeOnTheScreen();
  });

  it('scores a draft of a deleted position against that position’s profile', async () => {
    await startRating({
      ...buildPersonRecords([buildDraft()], {positionId: 'driver'}),
      positions: [buildPosition({deleted: true})],
    });
    await pressButton('Complete');
    expect(screen.getByText('Barista · Q4 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('76.0 out of 100')).toBeOnTheScreen();
  });

  it('offers the next person, who starts unrated in the same period', async () => {
    const people = [buildPerson(), buildPerson({id: 'person-2', name: 'Tom Walsh'})];
    await startRating({...buildPersonRecords([buildDraft({periodLabel: 'Spring'})]), people});
    await pressButton('Complete');
    await pressButton(/^Next: Tom Walsh/);
    expect(screen.getByRole('heading', {name: 'Tom Walsh'})).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 rated')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Period and date: Spring/)).toBeOnTheScreen();
  });
});

describe('correction', () => {
  async function startCorrection(evaluation) {
    await renderApp(buildPersonRecords([evaluation]));
    await openResult();
    await chooseHeaderMenuItem('Correct');
  }

  it('is scored against the frozen weights', async () => {
    await startCorrection(buildEvaluation(buildScoredFields([90, 20], [5, 5])));
    await pressButton('Increase Creativity');
    await pressButton('Save correction');
    // (90 + 25) / 2
    expect(screen.getByLabelText('57.5 out of 100')).toBeOnTheScreen();
  });

  it('leaves the score unchanged when discarded', async () => {
    await startCorrection(buildEvaluation());
    await dragSlider('Teamwork', 0);
    await pressButton('Back');
    await pressSheetButton('Discard');
    expect(screen.getByLabelText('76.0 out of 100')).toBeOnTheScreen();
  });

  it('covers a facet that exists only in the profileSnapshot', async () => {
    await startCorrection(
      buildEvaluation({
        profileSnapshot: [{facetId: 'absent', facetName: 'Safety', weight: 5}],
        ratings: [{facetId: 'absent', value: 60, note: ''}],
        score: 60,
      }),
    );
    await dragSlider('Safety', 70);
    await pressButton('Save correction');
    expect(screen.getByLabelText('70.0 out of 100')).toBeOnTheScreen();
  });
});
