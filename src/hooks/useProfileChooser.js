import {isProfiled} from '@facetwise/domain/records.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {OptionSheet} from '../components/sheets/OptionSheet';
import {ROUTES} from '../navigation/routeNames';
import {selectPositions} from '../redux/selectors/positionSelectors';
import {useOpenSheet} from './useOpenSheet';

/** Returns a function that asks for an unprofiled position and opens its profile above the current screen. */
export function useProfileChooser() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const positions = useSelector(selectPositions);

  return function choosePositionToProfile() {
    const unprofiledPositions = positions.filter(position => !isProfiled(position));
    if (unprofiledPositions.length === 0) {
      navigation.navigate(ROUTES.TABS, {screen: ROUTES.PROFILER}, {pop: true});
      return;
    }
    openSheet(
      <OptionSheet
        title={t('profiler.positions.choose')}
        options={unprofiledPositions.map(({id, title}) => ({value: id, label: title}))}
        onChange={positionId => navigation.navigate(ROUTES.POSITION_PROFILE, {positionId})}
      />,
    );
  };
}
