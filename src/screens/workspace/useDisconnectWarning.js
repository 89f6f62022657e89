import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectWorkspace} from '../../redux/selectors/connectionSelectors';
import {selectPendingCount} from '../../redux/selectors/syncSelectors';

/** Returns the sentences that say what disconnecting does to this phone, or an empty string without a workspace. */
export function useDisconnectWarning() {
  const {t} = useTranslation();
  const workspace = useSelector(selectWorkspace);
  const count = useSelector(selectPendingCount);

  if (!workspace) {
    return '';
  }
  const warning = t('account.disconnect.effect');
  return count > 0 ? `${warning} ${t('account.disconnect.pending', {count})}` : warning;
}
