// The taps that lead from the tabs to a screen. The default names are those of domain/testing/builders.js.
import {pressButton, pressTab} from './userActions';

export function openProfile(positionTitle = 'Barista') {
  return pressButton(new RegExp(`^${positionTitle}, `));
}

export async function openHistory(personName = 'Ana Ribeiro') {
  await pressTab('Evaluator');
  await pressButton(new RegExp(`^${personName}`));
}

export async function openRating(personName) {
  await openHistory(personName);
  await pressButton(/New evaluation|Continue draft/);
}

export async function openResult(personName, periodLabel = 'Q4 2026') {
  await openHistory(personName);
  await pressButton(new RegExp(`^${periodLabel}`));
}

export async function openRanking(positionTitle = 'Barista') {
  await pressTab('Evaluator');
  await pressButton(`Ranking of ${positionTitle}`);
}
