import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {StatCard} from '../../../components/cards/StatCard';
import {TileRow} from '../../../components/cards/TileRow';
import {LabeledBar} from '../../../components/charts/LabeledBar';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useFormatters} from '../../../hooks/useFormatters';
import {createPositionBars, SUMMARY_STATUSES} from '../../../services/summaryBars';
import {FacetAveragesCard} from './FacetAveragesCard';

const STATUS_ICONS = {
  draft: {icon: 'pencil-outline', accent: 'yellow'},
  complete: {icon: 'check', accent: 'green'},
  submitted: {icon: 'send-outline', accent: 'blue'},
};

export function SummaryOverview({summary, emptyMessage, emptyAction}) {
  const {t, i18n} = useTranslation();
  const formatters = useFormatters();
  const positionBars = createPositionBars(summary, {i18n, formatters});
  return (
    <>
      <TileRow>
        {SUMMARY_STATUSES.map(status => (
          <StatCard
            key={status}
            label={t(`common.status.${status}`)}
            count={summary.statusCounts[status]}
            {...STATUS_ICONS[status]}
          />
        ))}
      </TileRow>
      {positionBars.length === 0 ? (
        <EmptyState
          illustration="report"
          title={t('report.overview.emptyTitle')}
          message={emptyMessage}
          action={emptyAction}
        />
      ) : (
        <>
          <Card title={t('report.overview.byPosition')}>
            {positionBars.map(({facetBars, ...barProps}, index) => (
              <LabeledBar key={index} {...barProps} />
            ))}
          </Card>
          <FacetAveragesCard positionBars={positionBars} />
        </>
      )}
    </>
  );
}
