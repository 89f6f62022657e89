import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/cards/Avatar';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {formatIdentification} from '../../../components/text/formatIdentification';
import {joinDetails} from '../../../components/text/joinDetails';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {useStartEvaluation} from '../../../hooks/useStartEvaluation';
import {ROUTES} from '../../../navigation/routeNames';
import {selectNextPerson} from '../../../redux/selectors/peopleListSelectors';

/** Offers the next person without a score in the period of `evaluation`, if there is one. */
export function NextPersonCard({evaluation}) {
  const {periodLabel} = evaluation;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startEvaluation = useStartEvaluation();
  const nextPerson = useFocusedSelector(state => selectNextPerson(state, evaluation));

  if (!nextPerson) {
    return null;
  }

  function evaluateNextPerson() {
    // Back then leads to the People list instead of the previous person's screens.
    navigation.popTo(ROUTES.TABS);
    startEvaluation({personId: nextPerson.id, periodLabel});
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={nextPerson.name} />}
        title={t('results.result.nextPerson', {name: nextPerson.name})}
        titleColor="primaryText"
        subtitle={joinDetails(
          formatIdentification(nextPerson),
          t('results.result.notEvaluatedIn', {periodLabel}),
        )}
        hasChevron
        onPress={evaluateNextPerson}
      />
    </RowGroup>
  );
}
