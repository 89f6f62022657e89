import {DISC_SIZE} from '../../constants/sizes';
import {Icon} from '../text/Icon';
import {Disc} from './Disc';

const ICON_SIZE_RATIO = 0.52;

/** `accent` is one of ACCENT_NAMES. Without it the disc has the primary tint. */
export function IconDisc({icon, accent, size = DISC_SIZE}) {
  return (
    <Disc color={accent ?? 'primaryTint'} size={size}>
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={accent ? 'onAccent' : 'primaryText'}
      />
    </Disc>
  );
}
