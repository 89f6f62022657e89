import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/layout/Screen';
import {ImportFlow} from '../import/ImportFlow';
import {JsonPreview} from './JsonPreview';

export function JsonImportScreen({route}) {
  const {file, fileName} = route.params;
  const {t} = useTranslation();
  return (
    <Screen title={t(`files.json.${file.fileType}.title`)} subtitle={fileName}>
      <ImportFlow renderPreview={startImport => <JsonPreview file={file} onImport={startImport} />} />
    </Screen>
  );
}
