import {COMPACT_MAX_FONT_SCALE} from '../../constants/typography';
import {AppText} from '../text/AppText';
import {Disc} from './Disc';

const MAX_FULL_SIZE_NUMBER = 999;

/** A rank or a step number. */
export function NumberDisc({number, isHighlighted = false}) {
  return (
    <Disc color={isHighlighted ? 'yellow' : 'primaryTint'}>
      <AppText
        variant={number > MAX_FULL_SIZE_NUMBER ? 'chip' : 'heading'}
        color={isHighlighted ? 'onAccent' : 'primaryText'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {number}
      </AppText>
    </Disc>
  );
}
