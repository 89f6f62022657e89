import {AppText} from './AppText';

export function Caption(props) {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
