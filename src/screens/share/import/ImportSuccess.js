import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useMissingProfilePrompt} from '../../../hooks/useMissingProfilePrompt';
import {ROUTES} from '../../../navigation/routeNames';

export function ImportSuccess({plan: {isRestore, changes}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profilePrompt = useMissingProfilePrompt();
  const hasPeople = changes.people.length + changes.evaluations.length > 0;
  const viewAction = {
    label: t(hasPeople ? 'files.success.viewPeople' : 'files.success.viewPositions'),
    onPress: () => navigation.popTo(ROUTES.TABS, {screen: hasPeople ? ROUTES.EVALUATOR : ROUTES.PROFILER}),
  };
  const nextStep = profilePrompt
    ? {
        message: `${t('files.success.message')} ${profilePrompt.message}`,
        action: profilePrompt.action,
        secondaryAction: viewAction,
      }
    : {
        message: t('files.success.message'),
        action: viewAction,
        secondaryAction: {label: t('common.done'), onPress: navigation.popToTop},
      };
  return (
    <EmptyState
      illustration="success"
      title={t(isRestore ? 'files.success.restoreTitle' : 'files.success.importTitle')}
      {...nextStep}
    />
  );
}
