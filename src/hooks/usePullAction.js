import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ROUTES} from '../navigation/routeNames';
import {enqueuePull} from '../redux/slices/syncQueueSlice';

/** Returns the `{label, onPress}` that queues a pull and opens its screen. */
export function usePullAction() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function pullStandards() {
    dispatch(enqueuePull());
    navigation.navigate(ROUTES.PULL_STANDARDS);
  }

  return {label: t('sync.pull.title'), onPress: pullStandards};
}
