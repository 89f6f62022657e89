import {createRanking} from '@facetwise/domain/ranking.js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {KindTabs} from '../../../components/headers/KindTabs';
import {Screen} from '../../../components/layout/Screen';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {ROUTES} from '../../../navigation/routeNames';
import {selectScoredEvaluationsInPosition} from '../../../redux/selectors/evaluationSelectors';
import {selectPosition} from '../../../redux/selectors/positionSelectors';
import {NO_FILTERS, RankingFilters} from './RankingFilters';
import {RankingList} from './RankingList';

export function RankingScreen({navigation, route}) {
  const {positionId} = route.params;
  const {t} = useTranslation();
  const position = useSelector(state => selectPosition(state, positionId));
  const evaluations = useFocusedSelector(state => selectScoredEvaluationsInPosition(state, positionId));
  const [filters, setFilters] = useState(NO_FILTERS);
  const ranking = useMemo(() => createRanking(evaluations, filters), [evaluations, filters]);
  const titles = {title: t('results.ranking.title'), subtitle: position.title};

  function updateFilters(changes) {
    setFilters({...filters, ...changes});
  }

  if (evaluations.length === 0) {
    return (
      <Screen {...titles}>
        <EmptyState
          illustration="ranking"
          title={t('results.ranking.emptyTitle')}
          message={t('results.ranking.emptyMessage')}
          action={{label: t('common.rateSomeone'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...titles}
      actions={[
        {
          icon: 'export-variant',
          label: t('common.export'),
          onPress: () => navigation.navigate(ROUTES.EXPORT, {positionId}),
        },
      ]}
      headerContent={<KindTabs kind={filters.kind} onChange={kind => updateFilters({kind})} />}
    >
      <RankingList
        positionId={positionId}
        ranking={ranking}
        filterControls={<RankingFilters filters={filters} onChange={updateFilters} />}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    </Screen>
  );
}
