import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../navigation/routeNames';
import {selectPositionsMissingProfile} from '../redux/selectors/positionSelectors';
import {useFocusedSelector} from './useFocusedSelector';

/** Returns `{message, action}` for the next position that has people and no profile, or null if there is none. */
export function useMissingProfilePrompt() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const positions = useFocusedSelector(selectPositionsMissingProfile);

  if (positions.length === 0) {
    return null;
  }
  const [{id: positionId, title}] = positions;
  return {
    message: t('profiler.missingProfile', {count: positions.length, title}),
    action: {
      label: t('evaluator.rating.openProfile'),
      onPress: () => navigation.navigate(ROUTES.POSITION_PROFILE, {positionId}),
    },
  };
}
