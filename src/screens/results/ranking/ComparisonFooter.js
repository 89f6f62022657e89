import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Footer} from '../../../components/layout/Footer';
import {ROUTES} from '../../../navigation/routeNames';
import {MIN_COMPARED_COUNT} from './useComparisonSelection';

/** `selection` is the result of useComparisonSelection. */
export function ComparisonFooter({ranking, selection}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const label = t('results.compare.title');

  function openComparison(evaluationIds) {
    navigation.navigate(ROUTES.COMPARE, {evaluationIds});
  }

  function startComparison() {
    if (ranking.length === MIN_COMPARED_COUNT) {
      openComparison(ranking.map(({id}) => id));
    } else {
      selection.startSelection();
    }
  }

  if (selection.isSelecting) {
    return (
      <Footer hint={t('results.compare.selectionHint')}>
        <Button variant="outlined" label={t('common.cancel')} onPress={selection.cancelSelection} />
        <Button
          label={label}
          isDisabled={selection.selectedIds.length < MIN_COMPARED_COUNT}
          onPress={() => openComparison(selection.selectedIds)}
        />
      </Footer>
    );
  }
  if (ranking.length < MIN_COMPARED_COUNT) {
    return null;
  }
  return (
    <Footer>
      <Button variant="outlined" icon="compare-horizontal" label={label} onPress={startComparison} />
    </Footer>
  );
}
