import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {showToast} from '../components/feedback/showToast';

/**
 * Returns `dispatchChange(action, successMessage?)`, which returns whether the reducer accepted `action`, and shows an
 * error if it did not: a pull can lock or delete a record while its form or sheet is open. An accepted `action` must
 * change the state.
 */
export function useDispatchChange() {
  const {t} = useTranslation();
  const store = useStore();

  return useCallback(
    (action, successMessage) => {
      const previousState = store.getState();
      store.dispatch(action);
      const isAccepted = store.getState() !== previousState;
      if (!isAccepted) {
        showToast(t('common.changeRefused'), 'error');
      } else if (successMessage) {
        showToast(successMessage);
      }
      return isAccepted;
    },
    [store, t],
  );
}
