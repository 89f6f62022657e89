import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../components/cards/IconDisc';
import {ListRow} from '../../components/lists/ListRow';
import {RowGroup} from '../../components/lists/RowGroup';
import {AppText} from '../../components/text/AppText';
import {useFormatters} from '../../hooks/useFormatters';

const ICONS = {
  evaluations: 'clipboard-check-outline',
  people: 'account-multiple-outline',
  positions: 'briefcase-outline',
  facets: 'diamond-stone',
  profiles: 'tune-variant',
  knownEvaluations: 'check-all',
  differingEvaluations: 'not-equal-variant',
  drafts: 'pencil-outline',
};

/** One row for each entry of `counts`, whose keys are those of ICONS. */
export function RecordCounts({counts}) {
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  return (
    <RowGroup>
      {Object.entries(counts).map(([key, count]) => {
        const title = t(`files.counts.${key}.title`);
        return (
          <ListRow
            key={key}
            leading={<IconDisc icon={ICONS[key]} />}
            title={title}
            subtitle={t(`files.counts.${key}.description`)}
            trailing={
              <AppText variant="subtitle" aria-label={`${title}: ${formatCount(count)}`}>
                {formatCount(count)}
              </AppText>
            }
          />
        );
      })}
    </RowGroup>
  );
}
