import {act, fireEvent, screen} from '@testing-library/react-native';

function preparePress(control) {
  return () => act(async () => fireEvent.press(control));
}

function prepareSearch() {
  const searchInput = screen.getByLabelText('Search people');
  return () => act(async () => fireEvent.changeText(searchInput, 'a'));
}

function getRankCard(index) {
  return screen.getAllByLabelText(/^Rank \d/)[index];
}

async function prepareComparison() {
  await preparePress(screen.getByLabelText('Back'))();
  await preparePress(screen.getByLabelText('Compare'))();
  await preparePress(getRankCard(0))();
  await preparePress(getRankCard(1))();
  return preparePress(screen.getByLabelText('Compare'));
}

/**
 * The path from launch to Compare, for a state from generateState. `prepareStep` finds the control and returns the
 * function that operates it, so that a benchmark can leave the search for the control out of its measurement.
 */
export const BROWSING_STEPS = [
  {name: 'Open People', prepareStep: () => preparePress(screen.getByLabelText('Evaluator'))},
  {name: 'Type in search', prepareStep: prepareSearch},
  {name: 'Open Ranking', prepareStep: () => preparePress(screen.getByLabelText('Ranking of Position 1'))},
  {name: 'Open Result', prepareStep: () => preparePress(getRankCard(0))},
  {name: 'Open Compare', prepareStep: prepareComparison},
];
