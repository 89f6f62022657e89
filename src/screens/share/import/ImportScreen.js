import {useTranslation} from 'react-i18next';
import {ActionTile} from '../../../components/cards/ActionTile';
import {IconDisc} from '../../../components/cards/IconDisc';
import {TileRow} from '../../../components/cards/TileRow';
import {Notice} from '../../../components/feedback/Notice';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {ROUTES} from '../../../navigation/routeNames';
import {TaskProgress} from '../tasks/TaskProgress';
import {useFileTask} from '../tasks/useFileTask';
import {useFileOpener} from './useFileOpener';

const FILE_TYPE_ICONS = {
  roster: 'file-table-outline',
  export: 'file-account-outline',
  backup: 'backup-restore',
};

export function ImportScreen({navigation}) {
  const {t} = useTranslation();
  const {progress, errorMessage, runTask} = useFileTask();
  const openFile = useFileOpener(runTask);

  return (
    <Screen title={t('files.import.title')}>
      {progress ? (
        <TaskProgress title={t('files.progress.reading')} progress={progress} />
      ) : (
        <ScreenScrollView>
          {errorMessage && <Notice tone="error" title={t('files.import.failed')} message={errorMessage} />}
          <TileRow>
            <ActionTile
              icon="folder-open-outline"
              accent="purple"
              title={t('files.import.chooseFile')}
              description={t('files.import.chooseFileDescription')}
              onPress={openFile}
            />
            <ActionTile
              icon="content-paste"
              accent="blue"
              title={t('roster.paste.title')}
              description={t('roster.paste.description')}
              onPress={() => navigation.navigate(ROUTES.PASTE_NAMES)}
            />
          </TileRow>
          <SectionHeader title={t('files.import.fileTypesTitle')} />
          <RowGroup>
            {Object.entries(FILE_TYPE_ICONS).map(([fileType, icon]) => (
              <ListRow
                key={fileType}
                leading={<IconDisc icon={icon} />}
                title={t(`files.import.fileTypes.${fileType}.title`)}
                titleVariant="label"
                subtitle={t(`files.import.fileTypes.${fileType}.description`)}
              />
            ))}
          </RowGroup>
          <Notice icon="shield-check-outline" message={t('files.import.previewFirst')} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
