import {buildDraft} from '@facetwise/domain/testing/builders.js';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {FacetComparison} from '../components/charts/FacetComparison';
import {LabeledBar} from '../components/charts/LabeledBar';
import {ListRow} from '../components/lists/ListRow';
import {selectEvaluations} from '../redux/selectors/evaluationSelectors';
import {BROWSING_STEPS} from '../testing/browsingSteps';
import {createFakePlatform} from '../testing/createFakePlatform';
import {generateState} from '../testing/generateState';
import {buildConnection, buildStateWithPerson} from '../testing/reducerTesting';
import {launchApp} from '../testing/renderApp';
import {createStorageWithState} from '../testing/storageTesting';
import {findSlider, pressButton, pressTab} from '../testing/userActions';
import {FacetRatingCard} from './evaluator/rating/FacetRatingCard';
import {LiveScore} from './evaluator/rating/LiveScore';
import {RatingScreen} from './evaluator/rating/RatingScreen';

async function launchWithState(state) {
  return launchApp(createFakePlatform({storage: await createStorageWithState(state)}));
}

function listElements(rootElement) {
  return rootElement.findAll(() => true);
}

describe('on the Rating screen', () => {
  let storage;
  let slider;

  /** Fires `eventName` on `slider`, and resolves to the elements that rendered: those with new props. */
  async function operateSlider(eventName) {
    const previousProps = new Set(listElements(screen.UNSAFE_root).map(element => element.props));
    await act(async () => fireEvent(slider, eventName, 35));
    return listElements(screen.UNSAFE_root).filter(element => !previousProps.has(element.props));
  }

  function listNamesOutside(elements, containers) {
    const containedElements = new Set(containers.flatMap(listElements));
    return elements.filter(element => !containedElements.has(element)).map(({type}) => type.name ?? type);
  }

  function getFacetCards() {
    return screen.UNSAFE_getAllByType(FacetRatingCard.type);
  }

  beforeEach(async () => {
    ({storage} = await launchWithState(
      buildStateWithPerson({evaluations: [buildDraft()], connection: buildConnection('compiler')}),
    ));
    await pressTab('Share');
    await pressTab('Evaluator');
    await pressButton(/Ana Ribeiro/);
    await pressButton('Continue draft');
    slider = await findSlider('Teamwork');
    fireEvent(slider, 'slidingStart');
  });

  it('moving a slider renders only its card and the score', async () => {
    const renderedElements = await operateSlider('valueChange');
    // (8 × 35 + 2 × 20) / 10
    expect(screen.getByText('32.0')).toBeOnTheScreen();
    expect(
      listNamesOutside(renderedElements, [getFacetCards()[0], screen.UNSAFE_getByType(LiveScore)]),
    ).toEqual([]);
  });

  it('nothing is written until the slider is released', async () => {
    await operateSlider('valueChange');
    expect(storage.writes).toEqual([]);
    await operateSlider('slidingComplete');
    expect(storage.writes.map(Object.keys)).toEqual([['evaluations/evaluation-1']]);
  });

  it('saving a rating does not render the other cards', async () => {
    const renderedElements = await operateSlider('slidingComplete');
    expect(getFacetCards().map(card => renderedElements.includes(card.children[0]))).toEqual([true, false]);
  });

  it('saving a rating does not render the screens under it', async () => {
    const renderedElements = await operateSlider('slidingComplete');
    expect(listNamesOutside(renderedElements, [screen.UNSAFE_getByType(RatingScreen)])).toEqual([]);
  });

  it('saving a rating runs no selector over all evaluations', async () => {
    selectEvaluations.resetRecomputations();
    await operateSlider('slidingComplete');
    expect(selectEvaluations.recomputations()).toBe(0);
  });
});

describe('People, Ranking, Result and Compare', () => {
  const ROW_TYPES = [ListRow, LabeledBar, FacetComparison];

  /** Resolves to the number of mounted rows after each step. */
  async function countMountedRows(personCount) {
    await launchWithState(generateState({positionCount: 1, personCount, evaluationCount: 2 * personCount}));
    const rowCounts = {};
    for (const {name, prepareStep} of BROWSING_STEPS) {
      const performStep = await prepareStep();
      await performStep();
      rowCounts[name] = screen.UNSAFE_root.findAll(({type}) => ROW_TYPES.includes(type)).length;
    }
    screen.unmount();
    return rowCounts;
  }

  it('mount the same number of rows for ten times the data', async () => {
    const expectedRowCounts = await countMountedRows(40);
    expect(expectedRowCounts['Open People']).toBeGreaterThan(0);
    expect(await countMountedRows(400)).toEqual(expectedRowCounts);
  });
});
