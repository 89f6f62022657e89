import {groupBy} from '@facetwise/domain/collections.js';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../../components/text/joinDetails';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  useGetPersonResultsInfiniteQuery,
  useGetUnevaluatedPeopleInfiniteQuery,
} from '../../../redux/workspaceApi';
import {getQueryData} from '../../../components/workspace/QueryStatus';

function getPages(query) {
  return getQueryData(query)?.pages ?? [];
}

function createSections(items, getKey, getTitle) {
  return [...groupBy(items, getKey)].map(([key, data]) => ({key, data, title: getTitle(data[0])}));
}

/** Returns the two paged lists of the People tab: `evaluated`, by position, and `unevaluated`, by team. */
export function usePeopleLists(queryParameters) {
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  const resultsQuery = useGetPersonResultsInfiniteQuery(queryParameters);
  const unevaluatedQuery = useGetUnevaluatedPeopleInfiniteQuery(queryParameters);
  const results = getPages(resultsQuery).flatMap(page => page.results);
  const unevaluatedPeople = getPages(unevaluatedQuery).flatMap(page => page.people);

  function appendTotalCount(label, query) {
    const [firstPage] = getPages(query);
    return joinDetails(label, firstPage && formatCount(firstPage.totalCount));
  }

  function getPositionTitle({positionTitle: title, positionOrigin}) {
    return positionOrigin === 'local' ? t('report.localTitle', {title}) : title;
  }

  return {
    evaluated: {
      query: resultsQuery,
      label: appendTotalCount(t('report.people.evaluated'), resultsQuery),
      sections: createSections(results, result => result.positionId, getPositionTitle),
      hasAdjustedScore: results.some(result => result.adjustedScore !== null),
      emptyState: {
        illustration: 'ranking',
        title: t('report.overview.emptyTitle'),
        message: t('report.overview.emptyMessage'),
      },
    },
    unevaluated: {
      query: unevaluatedQuery,
      label: appendTotalCount(t('report.people.unevaluated'), unevaluatedQuery),
      sections: createSections(
        unevaluatedPeople,
        ({team}) => `team:${team ?? ''}`,
        ({team}) => team ?? t('report.people.noTeam'),
      ),
      hasAdjustedScore: false,
      emptyState: {
        illustration: 'success',
        title: t('report.people.allEvaluatedTitle'),
        message: t('report.people.allEvaluatedMessage'),
      },
    },
  };
}
