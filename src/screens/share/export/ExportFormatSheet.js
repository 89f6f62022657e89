import {CSV_FORMATS} from '@facetwise/domain/files/csvFormat.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {TileRow} from '../../../components/cards/TileRow';
import {Notice} from '../../../components/feedback/Notice';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {RadioRow} from '../../../components/inputs/RadioRow';
import {SheetLayout} from '../../../components/sheets/SheetLayout';
import {useCloseSheet} from '../../../hooks/useCloseSheet';
import {useCountText} from '../useCountText';
import {FormatTile} from './FormatTile';

/** Edits `{fileFormat, csvFormat, includesProfiles, includesAllPeople}`. `onShare` runs after the sheet has closed. */
export function ExportFormatSheet({initialOptions, hasEvaluations, draftCount, onShare}) {
  const {t} = useTranslation();
  const getCountText = useCountText();
  const closeSheet = useCloseSheet();
  const [options, setOptions] = useState(initialOptions);

  function renderCheckbox(optionName) {
    return (
      <CheckboxRow
        title={t(`files.format.${optionName}.title`)}
        titleVariant="label"
        subtitle={t(`files.format.${optionName}.description`)}
        isChecked={options[optionName]}
        onChange={isChecked => setOptions({...options, [optionName]: isChecked})}
      />
    );
  }

  return (
    <SheetLayout
      title={t('files.format.title')}
      buttons={
        <Button
          icon="export-variant"
          label={t('files.format.share')}
          onPress={() => closeSheet(() => onShare(options))}
        />
      }
    >
      <TileRow>
        {['csv', 'json'].map(fileFormat => (
          <FormatTile
            key={fileFormat}
            fileFormat={fileFormat}
            isSelected={fileFormat === options.fileFormat}
            onPress={() => setOptions({...options, fileFormat})}
          />
        ))}
      </TileRow>
      {options.fileFormat === 'csv' ? (
        <View>
          {Object.values(CSV_FORMATS).map(csvFormat => (
            <RadioRow
              key={csvFormat.key}
              title={t(`files.format.${csvFormat.key}.title`)}
              subtitle={t(`files.format.${csvFormat.key}.description`)}
              isSelected={csvFormat === options.csvFormat}
              onPress={() => setOptions({...options, csvFormat})}
            />
          ))}
          {hasEvaluations && renderCheckbox('includesProfiles')}
        </View>
      ) : (
        <>
          {renderCheckbox('includesAllPeople')}
          {draftCount > 0 && <Notice message={getCountText('files.format.drafts', draftCount)} />}
        </>
      )}
    </SheetLayout>
  );
}
