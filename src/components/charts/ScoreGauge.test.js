import {act, render, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {PlatformProvider} from '../../providers/PlatformProvider';
import {ReducedMotionContext} from '../../providers/ReducedMotionProvider';
import {ThemeProvider} from '../../providers/ThemeProvider';
import {TranslationProvider} from '../../providers/TranslationProvider';
import {createFakePlatform} from '../../testing/createFakePlatform';
import {ScoreGauge} from './ScoreGauge';

// The half circle has a radius of 100 around (108, 108).
const LEFT_END = [8, 108];
const TOP = [108, 8];

function renderGauge({score, isMotionReduced}) {
  render(
    <PlatformProvider platform={createFakePlatform()}>
      <TranslationProvider language="en">
        <ThemeProvider appearance="light">
          <ReducedMotionContext value={isMotionReduced}>
            <ScoreGauge score={score} />
          </ReducedMotionContext>
        </ThemeProvider>
      </TranslationProvider>
    </PlatformProvider>,
  );
}

function getArcEndPoint() {
  const [, scoreArc] = screen.UNSAFE_getAllByType(Path);
  return scoreArc.props.d.split(' ').slice(-2).map(Math.round);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('animates the arc from 0 to the score', () => {
  renderGauge({score: 50, isMotionReduced: false});
  expect(getArcEndPoint()).toEqual(LEFT_END);
  act(() => jest.runAllTimers());
  expect(getArcEndPoint()).toEqual(TOP);
});

it('draws the score at once with reduced motion', () => {
  renderGauge({score: 50, isMotionReduced: true});
  expect(getArcEndPoint()).toEqual(TOP);
});
