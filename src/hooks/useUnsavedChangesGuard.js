import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet} from '../components/sheets/ConfirmationSheet';
import {useOpenSheet} from './useOpenSheet';

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true. Returns `releaseGuard`, to be called after
 * saving and before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) => {
    if (isReleased.current) {
      navigation.dispatch(action);
      return;
    }
    openSheet(
      <ConfirmationSheet
        icon="content-save-alert-outline"
        title={t('common.unsavedChanges.title')}
        message={t('common.unsavedChanges.message')}
        cancelLabel={t('common.unsavedChanges.keep')}
        confirmLabel={t('common.unsavedChanges.discard')}
        isDestructive
        onConfirm={() => navigation.dispatch(action)}
      />,
    );
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
