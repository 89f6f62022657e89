import {Caption} from './Caption';

const NO_BREAK_SPACE = '\u00A0';

/** Small secondary `text` nested at the end of an AppText. It wraps to the next line as a whole. */
export function InlineDetail({text}) {
  return text ? <Caption>{` ${text.replaceAll(' ', NO_BREAK_SPACE)}`}</Caption> : null;
}
