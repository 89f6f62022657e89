import {countRatedFacets} from '@facetwise/domain/evaluations.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

/** Returns a text such as "2 of 4 rated", or null without a `draft`. */
export function useDraftProgressText(draft) {
  const {t} = useTranslation();
  const profile = useSelector(state => (draft ? state.positions[draft.positionId].profile : null));
  return (
    profile &&
    t('evaluator.ratedCount', {
      ratedCount: countRatedFacets(profile, draft.ratings),
      facetCount: profile.length,
    })
  );
}
