import {sumBy} from '@facetwise/domain/collections.js';
import {getAccentName} from '../../constants/colors';
import {COMPACT_MAX_FONT_SCALE} from '../../constants/typography';
import {AppText} from '../text/AppText';
import {Disc} from './Disc';

function getInitials(name) {
  const [firstInitial, ...otherInitials] = name.split(' ').map(word => [...word][0]);
  return `${firstInitial ?? ''}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({name}) {
  const accentName = getAccentName(sumBy([...name], character => character.codePointAt(0)));
  return (
    <Disc color={`${accentName}Tint`}>
      <AppText variant="labelStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} aria-hidden>
        {getInitials(name)}
      </AppText>
    </Disc>
  );
}
