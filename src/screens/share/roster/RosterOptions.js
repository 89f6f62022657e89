import {PERSON_KINDS} from '@facetwise/domain/schemas/fields.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {selectPositions} from '../../../redux/selectors/positionSelectors';
import {useCountText} from '../useCountText';
import {OptionRow} from './OptionRow';

// No record id contains a colon.
const SKIP_OPTION = ':skip';

/** The choices for what the list leaves open. */
export function RosterOptions({plan: {roster}, choices, sheetChooser, onChange}) {
  const {t} = useTranslation();
  const getCountText = useCountText();
  const positions = useSelector(selectPositions);
  const untitledCount = roster.people.filter(person => person.positionTitle === null).length;
  const hasUnstatedKind = roster.people.some(person => !person.isKindStated);
  const hasInactiveRows =
    choices.includesInactive || roster.skippedRows.some(row => row.reason === 'inactive');

  if (!sheetChooser && untitledCount === 0 && !hasUnstatedKind && !hasInactiveRows) {
    return null;
  }

  function chooseDefaultPosition(value) {
    const skipsUnassigned = value === SKIP_OPTION;
    onChange({skipsUnassigned, defaultPositionId: skipsUnassigned ? null : value});
  }

  return (
    <RowGroup>
      {sheetChooser}
      {untitledCount > 0 && (
        <OptionRow
          title={getCountText('roster.options.defaultPosition', untitledCount)}
          options={[
            {value: SKIP_OPTION, label: t('roster.options.skipUntitled')},
            ...positions.map(({id, title}) => ({value: id, label: title})),
          ]}
          value={choices.skipsUnassigned ? SKIP_OPTION : choices.defaultPositionId}
          onChange={chooseDefaultPosition}
        />
      )}
      {hasUnstatedKind && (
        <OptionRow
          title={t('roster.options.defaultKind')}
          options={PERSON_KINDS.map(kind => ({value: kind, label: t(`common.kinds.${kind}`)}))}
          value={choices.defaultKind}
          onChange={defaultKind => onChange({defaultKind})}
        />
      )}
      {hasInactiveRows && (
        <CheckboxRow
          title={t('roster.options.includeInactive')}
          titleVariant="label"
          isChecked={choices.includesInactive}
          onChange={includesInactive => onChange({includesInactive})}
        />
      )}
    </RowGroup>
  );
}
