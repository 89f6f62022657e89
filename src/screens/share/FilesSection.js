import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionTile} from '../../components/cards/ActionTile';
import {TileRow} from '../../components/cards/TileRow';
import {SectionHeader} from '../../components/headers/SectionHeader';
import {Column} from '../../components/layout/Column';
import {ROUTES} from '../../navigation/routeNames';
import {BackupStatus} from './backup/BackupStatus';

export function FilesSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      <SectionHeader title={t('files.title')} />
      <TileRow>
        <ActionTile
          icon="email-outline"
          accent="green"
          title={t('files.export.title')}
          description={t('files.export.description')}
          onPress={() => navigation.navigate(ROUTES.EXPORT)}
        />
        <ActionTile
          icon="file-import-outline"
          accent="purple"
          title={t('files.import.title')}
          description={t('files.import.description')}
          onPress={() => navigation.navigate(ROUTES.IMPORT)}
        />
      </TileRow>
      <BackupStatus title={t('files.backup.open')} onPress={() => navigation.navigate(ROUTES.BACKUP)} />
    </Column>
  );
}
