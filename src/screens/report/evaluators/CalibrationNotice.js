import {RATING_STEP} from '@facetwise/domain/limits.js';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';

export function CalibrationNotice({evaluator: {scoreOffset, sharedPersonCount}}) {
  const {t} = useTranslation();
  const message = t('report.evaluators.sharedCount', {count: sharedPersonCount});

  if (scoreOffset === null) {
    return (
      <Notice
        tone="neutral"
        icon="help-circle-outline"
        title={t('report.evaluators.noOverlap')}
        message={message}
      />
    );
  }

  const pointCount = Math.round(Math.abs(scoreOffset));
  if (pointCount === 0) {
    return <Notice icon="approximately-equal" title={t('report.evaluators.inLine')} message={message} />;
  }

  const direction =
    scoreOffset > 0
      ? {icon: 'arrow-up', title: t('report.evaluators.above', {count: pointCount})}
      : {icon: 'arrow-down', title: t('report.evaluators.below', {count: pointCount})};
  return <Notice tone={pointCount >= RATING_STEP ? 'warning' : 'info'} message={message} {...direction} />;
}
