import {useTranslation} from 'react-i18next';
import {ConfirmationSheet} from './ConfirmationSheet';

export function DeletionSheet(sheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmationSheet
      icon="trash-can-outline"
      confirmLabel={t('common.delete')}
      isDestructive
      {...sheetProps}
    />
  );
}
