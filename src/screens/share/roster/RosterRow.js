import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/chips/Chip';
import {ListRow} from '../../../components/lists/ListRow';
import {Caption} from '../../../components/text/Caption';
import {joinDetails} from '../../../components/text/joinDetails';

const OUTCOME_TONES = {
  added: 'green',
  updated: 'tint',
  unchanged: 'neutral',
  skipped: 'yellow',
  unassigned: 'orange',
};

/** One row of a roster import plan: the person's details, what changes, or why it is skipped. */
export function RosterRow({row, positions}) {
  const {t} = useTranslation();

  function getFieldTexts({name, positionId, kind, team, externalId}) {
    return {
      name,
      positionTitle: positions[positionId].title,
      kind: t(`common.kind.${kind}`),
      team,
      externalId,
    };
  }

  function describeChanges() {
    const previousTexts = getFieldTexts(row.previousPerson);
    return Object.entries(getFieldTexts(row.person))
      .filter(([field, text]) => text !== previousTexts[field])
      .map(([field, text]) =>
        t(previousTexts[field] ? 'roster.change.replaced' : 'roster.change.filled', {
          field: t(`roster.fields.${field}`),
          text,
          previousText: previousTexts[field],
        }),
      );
  }

  function describeRow() {
    if (row.outcome === 'skipped') {
      const {reason, firstRowNumber, field, maxLength} = row;
      return [
        t(`roster.reasons.${reason}`, {
          firstRowNumber,
          maxLength,
          field: field && t(`roster.fields.${field}`),
        }),
      ];
    }
    if (row.outcome === 'unassigned') {
      return [];
    }
    if (row.outcome === 'updated') {
      return describeChanges();
    }
    const {positionTitle, kind, team, externalId} = getFieldTexts(row.person);
    return [positionTitle, kind, team, externalId];
  }

  return (
    <ListRow
      title={row.name || t('roster.unnamedRow')}
      titleColor={row.outcome === 'skipped' ? 'textSecondary' : 'textPrimary'}
      chip={<Chip tone={OUTCOME_TONES[row.outcome]} label={t(`roster.outcomes.${row.outcome}`)} />}
    >
      <Caption>{joinDetails(t('roster.rowNumber', {rowNumber: row.rowNumber}), ...describeRow())}</Caption>
    </ListRow>
  );
}
