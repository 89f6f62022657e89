import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useProfileChooser} from '../../../hooks/useProfileChooser';
import {usePullAction} from '../../../hooks/usePullAction';
import {ROUTES} from '../../../navigation/routeNames';
import {selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {selectProfiledPositions} from '../../../redux/selectors/positionSelectors';

/** `kind` is that of the selected tab, or null for all people. */
export function NoPeopleState({kind}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasProfile = useSelector(selectProfiledPositions).length > 0;
  const choosePositionToProfile = useProfileChooser();
  const workspace = useSelector(selectWorkspace);
  const pullAction = usePullAction();
  const importAction = {
    label: t('evaluator.people.import'),
    onPress: () => navigation.navigate(ROUTES.IMPORT),
  };
  const nextStep = hasProfile
    ? {
        message: t('evaluator.people.emptyMessage'),
        action: {
          label: t('evaluator.people.add'),
          onPress: () => navigation.navigate(ROUTES.PERSON_FORM, {kind}),
        },
      }
    : {
        message: t('evaluator.people.noProfileMessage'),
        action: {label: t('profiler.positions.profileOne'), onPress: choosePositionToProfile},
      };
  return (
    <EmptyState
      illustration="people"
      title={t(kind ? `evaluator.people.emptyKindTitle.${kind}` : 'evaluator.people.emptyTitle')}
      secondaryAction={workspace?.role === 'evaluator' ? pullAction : importAction}
      {...nextStep}
    />
  );
}
