import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns `getCountText(key, count, values?)`, which translates a plural text that shows `{{formattedCount}}`. */
export function useCountText() {
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  return function getCountText(key, count, values) {
    return t(key, {...values, count, formattedCount: formatCount(count)});
  };
}
