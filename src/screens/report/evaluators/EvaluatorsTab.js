import {MIN_SHARED_PERSON_COUNT} from '@facetwise/domain/calibration.js';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {ScreenList} from '../../../components/lists/ScreenList';
import {useGetEvaluatorsQuery} from '../../../redux/workspaceApi';
import {getQueryData, QueryStatus} from '../../../components/workspace/QueryStatus';
import {useRefreshControl} from '../useRefreshControl';
import {EvaluatorCard} from './EvaluatorCard';

export function EvaluatorsTab({filters, filterControls}) {
  const {t} = useTranslation();
  const query = useGetEvaluatorsQuery(filters);
  const evaluators = getQueryData(query)?.evaluators ?? [];
  const overlapNotice = (
    <Notice
      icon="scale-balance"
      message={t('report.evaluators.overlapExplanation', {minCount: MIN_SHARED_PERSON_COUNT})}
    />
  );
  return (
    <ScreenList
      hasItemGap
      data={evaluators}
      keyExtractor={evaluator => evaluator.userId}
      renderItem={({item: evaluator}) => <EvaluatorCard evaluator={evaluator} />}
      refreshControl={useRefreshControl()}
      ListHeaderComponent={filterControls}
      // The loaded list is never empty: the caller is a member.
      ListEmptyComponent={<QueryStatus query={query} />}
      ListFooterComponent={evaluators.length > 0 ? overlapNotice : null}
    />
  );
}
