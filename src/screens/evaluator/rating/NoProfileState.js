import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {usePullAction} from '../../../hooks/usePullAction';
import {ROUTES} from '../../../navigation/routeNames';
import {selectCanEditRecord} from '../../../redux/selectors/permissionSelectors';

export function NoProfileState({position}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canEdit = useSelector(state => selectCanEditRecord(state, position));
  const pullAction = usePullAction();

  if (!canEdit) {
    return (
      <EmptyState
        illustration="workspace"
        title={t('evaluator.rating.noStandardProfileTitle')}
        message={t('evaluator.rating.noStandardProfileMessage', {title: position.title})}
        action={pullAction}
      />
    );
  }
  return (
    <EmptyState
      illustration="profile"
      title={t('evaluator.rating.noProfileTitle')}
      message={t('evaluator.rating.noProfileMessage', {title: position.title})}
      action={{
        label: t('evaluator.rating.openProfile'),
        onPress: () => navigation.navigate(ROUTES.POSITION_PROFILE, {positionId: position.id}),
      }}
    />
  );
}
