import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

/** Shown when a search or filter leaves no rows. `onClear` resets them. */
export function NoMatchState({onClear}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.search.noMatchTitle')}
      message={t('common.search.noMatchMessage')}
      action={{label: t('common.search.showAll'), variant: 'outlined', onPress: onClear}}
    />
  );
}
