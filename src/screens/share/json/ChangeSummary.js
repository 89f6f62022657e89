import {isImported} from '@facetwise/domain/evaluations.js';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {RecordCounts} from '../RecordCounts';

function CountSection({title, counts}) {
  const nonZeroEntries = Object.entries(counts).filter(([, count]) => count > 0);
  if (nonZeroEntries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <RecordCounts counts={Object.fromEntries(nonZeroEntries)} />
    </>
  );
}

function getExplanationKey({isRestore, changes}) {
  if (isRestore) {
    return 'files.json.restoreExplanation';
  }
  return changes.evaluations.some(isImported)
    ? 'files.json.colleagueExplanation'
    : 'files.json.mergeExplanation';
}

export function ChangeSummary({plan}) {
  const {t} = useTranslation();
  return (
    <>
      <CountSection
        title={t(plan.isRestore ? 'files.json.toRestore' : 'files.json.toAdd')}
        counts={plan.changeCounts}
      />
      <CountSection title={t('files.json.skipped')} counts={plan.skippedCounts} />
      <Notice message={t(getExplanationKey(plan))} />
    </>
  );
}
