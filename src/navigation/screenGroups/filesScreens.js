import {BackupScreen} from '../../screens/share/backup/BackupScreen';
import {ExportScreen} from '../../screens/share/export/ExportScreen';
import {ImportScreen} from '../../screens/share/import/ImportScreen';
import {JsonImportScreen} from '../../screens/share/json/JsonImportScreen';
import {ROUTES} from '../routeNames';

export const FILES_SCREENS = {
  [ROUTES.EXPORT]: ExportScreen,
  [ROUTES.IMPORT]: ImportScreen,
  [ROUTES.JSON_IMPORT]: JsonImportScreen,
  [ROUTES.BACKUP]: BackupScreen,
};
