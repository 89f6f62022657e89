import {isDraft} from '@facetwise/domain/evaluations.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {Footer} from '../../../components/layout/Footer';
import {Screen} from '../../../components/layout/Screen';
import {CardList} from '../../../components/lists/CardList';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {useStartEvaluation} from '../../../hooks/useStartEvaluation';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {selectPersonEvaluations} from '../../../redux/selectors/evaluationSelectors';
import {selectPerson} from '../../../redux/selectors/personSelectors';
import {EvaluationRow} from './EvaluationRow';
import {PersonCard} from './PersonCard';
import {usePersonActions} from './usePersonActions';

/** `periodLabel` is the period shown on the People list, which a new evaluation starts in. */
export function EvaluationHistoryScreen({route}) {
  const {personId, periodLabel} = route.params;
  const {t} = useTranslation();
  const person = useSelector(state => selectPerson(state, personId));
  const evaluations = useFocusedSelector(state => selectPersonEvaluations(state, personId));
  const headerActions = usePersonActions(person);
  const startEvaluation = useStartEvaluation();

  if (!person) {
    return <AutomaticBack />;
  }

  const footer = (
    <Footer>
      <Button
        label={
          evaluations.some(isDraft) ? t('results.history.continueDraft') : t('results.history.newEvaluation')
        }
        onPress={() => startEvaluation({personId, periodLabel})}
      />
    </Footer>
  );

  return (
    <Screen title={t('results.history.title')} actions={headerActions} footer={footer}>
      <CardList
        data={evaluations}
        renderRow={evaluation => <EvaluationRow evaluation={evaluation} person={person} />}
        ListHeaderComponent={
          <Column gap="lg">
            <PersonCard person={person} evaluations={evaluations} />
            {evaluations.length > 0 && <SectionHeader title={t('results.history.evaluations')} />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="rating"
            title={t('results.history.emptyTitle')}
            message={t('results.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
