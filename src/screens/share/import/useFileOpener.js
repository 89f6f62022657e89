import {detectFileFormat} from '@facetwise/domain/files/detectFileFormat.js';
import {assertByteCount} from '@facetwise/domain/files/fileLimits.js';
import {parseJsonFile} from '@facetwise/domain/files/parseJsonFile.js';
import {MAX_JSON_FILE_BYTES} from '@facetwise/domain/limits.js';
import {readRosterTables} from '@facetwise/domain/roster/rosterTables.js';
import {useNavigation} from '@react-navigation/native';
import {usePlatform} from '../../../hooks/usePlatform';
import {ROUTES} from '../../../navigation/routeNames';

async function readPreviewRoute({name: fileName, bytes}, reportProgress) {
  return detectFileFormat(bytes) === 'json'
    ? {name: ROUTES.JSON_IMPORT, params: {fileName, file: await parseJsonFile(bytes, reportProgress)}}
    : {name: ROUTES.ROSTER_IMPORT, params: {fileName, tables: readRosterTables(bytes)}};
}

/** Returns `openFile`, which lets the user pick a file and opens its preview. `runTask` is from useFileTask. */
export function useFileOpener(runTask) {
  const navigation = useNavigation();
  const {filePicker} = usePlatform();

  async function pickAndPreviewFile(reportProgress) {
    // Reported first, because pickFile also downloads and reads the file.
    await reportProgress(null);
    const pickedFile = await filePicker.pickFile({maxByteCount: MAX_JSON_FILE_BYTES});
    if (pickedFile === null) {
      return;
    }
    assertByteCount(pickedFile.byteCount, MAX_JSON_FILE_BYTES);
    const route = await readPreviewRoute(pickedFile, reportProgress);
    // The user may have gone back while the file was being read.
    if (navigation.isFocused()) {
      navigation.navigate(route.name, route.params);
    }
  }

  return function openFile() {
    runTask(pickAndPreviewFile, 'readFailed');
  };
}
