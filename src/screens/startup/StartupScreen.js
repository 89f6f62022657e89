import {useTranslation} from 'react-i18next';
import Mark from '../../assets/mark.svg';
import {EmptyState} from '../../components/feedback/EmptyState';
import {LoadingState} from '../../components/feedback/LoadingState';
import {HelpSheet} from '../../components/sheets/HelpSheet';
import {useOpenSheet} from '../../hooks/useOpenSheet';
import {SheetProvider} from '../../providers/SheetProvider';
import {NewerFormatError} from '../../services/storage/readStoredState';

const MARK_SIZE = 96;

function StartupError({error, onRetry}) {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();
  const cause = error instanceof NewerFormatError ? 'newerFormat' : 'readFailed';
  return (
    <EmptyState
      illustration="error"
      title={t(`common.storage.${cause}.title`)}
      message={t(`common.storage.${cause}.message`)}
      action={cause === 'readFailed' && {label: t('common.retry'), onPress: onRetry}}
      secondaryAction={{
        label: t('common.help'),
        icon: 'help-circle-outline',
        onPress: () => openSheet(<HelpSheet routeName="Startup" />),
      }}
    />
  );
}

/** Shown until the stored records are loaded. */
export function StartupScreen({error, onRetry}) {
  return (
    <SheetProvider>
      {error ? (
        <StartupError error={error} onRetry={onRetry} />
      ) : (
        <LoadingState graphic={<Mark width={MARK_SIZE} height={MARK_SIZE} />} />
      )}
    </SheetProvider>
  );
}
