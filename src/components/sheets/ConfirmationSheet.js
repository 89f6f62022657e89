import {useTranslation} from 'react-i18next';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {Button} from '../buttons/Button';
import {IconDisc} from '../cards/IconDisc';
import {CenteredMessage} from '../feedback/CenteredMessage';
import {SheetLayout} from './SheetLayout';

/** Without `onConfirm` the sheet is a notice with one button. `onConfirm` runs after the sheet has closed. */
export function ConfirmationSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  accent = isDestructive ? 'pink' : 'yellow',
  onConfirm,
}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const buttons = onConfirm ? (
    <>
      <Button variant="outlined" label={cancelLabel ?? t('common.cancel')} onPress={closeSheet} />
      <Button
        variant={isDestructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        onPress={() => closeSheet(onConfirm)}
      />
    </>
  ) : (
    <Button label={t('common.ok')} onPress={closeSheet} />
  );
  return (
    <SheetLayout buttons={buttons}>
      <CenteredMessage
        graphic={<IconDisc icon={icon} accent={accent} size={64} />}
        title={title}
        message={message}
      />
    </SheetLayout>
  );
}
