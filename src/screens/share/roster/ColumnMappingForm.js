import {ROSTER_FIELDS} from '@facetwise/domain/roster/proposeColumnMapping.js';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {RowGroup} from '../../../components/lists/RowGroup';
import {OptionRow} from './OptionRow';

export function ColumnMappingForm({plan: {roster}, choices, sheetChooser, isHeaderCertain, onChange}) {
  const {t} = useTranslation();
  const columnOptions = roster.columns.map(({index, heading, sampleValue}) => ({
    value: index,
    label: heading || t('roster.columns.unnamed', {columnNumber: index + 1}),
    description: sampleValue && t('roster.columns.sample', {sampleValue}),
  }));
  const noColumnOption = {value: null, label: t('roster.columns.none')};

  return (
    <ScreenScrollView>
      {roster.unresolvedFields.length > 0 ? (
        <Notice tone="warning" message={t('roster.columns.unresolved')} />
      ) : (
        <Notice icon="shield-check-outline" message={t('roster.columns.privacy')} />
      )}
      <RowGroup>
        {sheetChooser}
        {(!isHeaderCertain || roster.columns.length === 1) && (
          <CheckboxRow
            title={t('roster.columns.hasHeader')}
            titleVariant="label"
            isChecked={choices.hasHeader}
            onChange={hasHeader => onChange({hasHeader})}
          />
        )}
        {ROSTER_FIELDS.map(field => (
          <OptionRow
            key={field}
            title={t(`roster.fields.${field}`)}
            options={field === 'name' ? columnOptions : [noColumnOption, ...columnOptions]}
            value={roster.unresolvedFields.includes(field) ? undefined : roster.columnMapping[field]}
            onChange={columnIndex =>
              onChange({columnMapping: {...choices.columnMapping, [field]: columnIndex}})
            }
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}
