import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {AutomaticBack} from '../../navigation/AutomaticBack';
import {selectWorkspace} from '../../redux/selectors/connectionSelectors';

/**
 * Renders `children` while the phone has a workspace, and closes the screen when it is disconnected. With
 * `compilerScreenTitle`, an evaluator gets an explanation under that title instead.
 */
export function WorkspaceGuard({compilerScreenTitle, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const workspace = useSelector(selectWorkspace);

  if (!workspace) {
    return <AutomaticBack />;
  }
  if (compilerScreenTitle && workspace.role !== 'compiler') {
    return (
      <Screen title={compilerScreenTitle}>
        <EmptyState
          illustration="workspace"
          title={t('account.compilersOnly')}
          message={t('apiErrors.not_compiler')}
          action={{label: t('common.close'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return children;
}
