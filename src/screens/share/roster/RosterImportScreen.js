import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/layout/Screen';
import {ImportFlow} from '../import/ImportFlow';
import {OptionRow} from './OptionRow';
import {RosterPreview} from './RosterPreview';

export function RosterImportScreen({route}) {
  const {tables, fileName} = route.params;
  const {t} = useTranslation();
  const [tableIndex, setTableIndex] = useState(0);

  const sheetChooser = tables.length > 1 && (
    <OptionRow
      title={t('roster.options.sheet', {sheetNumber: tableIndex + 1, sheetCount: tables.length})}
      options={tables.map(({sheetName}, index) => ({value: index, label: sheetName}))}
      value={tableIndex}
      onChange={setTableIndex}
    />
  );

  return (
    <Screen title={t('roster.title')} subtitle={fileName}>
      <ImportFlow
        renderPreview={startImport => (
          <RosterPreview
            key={tableIndex}
            table={tables[tableIndex]}
            sheetChooser={sheetChooser}
            onImport={startImport}
          />
        )}
      />
    </Screen>
  );
}
