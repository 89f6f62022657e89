import {errorCodes, isErrorWithCode, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {convertUrlToPath, deleteCacheDirectory, readFileBytes} from './fileSystem';

// The original name may hold characters that react-native-fs cannot address.
const COPY_FILE_NAME = 'import';

async function showDocumentPicker() {
  try {
    // CSV files arrive under many MIME types, so the caller validates the content instead.
    const [pickedFile] = await pick({mode: 'import', type: types.allFiles});
    return pickedFile;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of the copy, which is alone in a new directory. */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return convertUrlToPath(copy.localUri);
}

async function readContent({uri, size: reportedByteCount}, maxByteCount) {
  if (reportedByteCount > maxByteCount) {
    return {byteCount: reportedByteCount, bytes: null};
  }
  // On Android, keepLocalCopy fails for an empty file.
  if (reportedByteCount === 0) {
    return {byteCount: 0, bytes: new Uint8Array()};
  }

  const path = await copyToCache(uri);
  try {
    // A cloud provider may report no size, or an outdated one.
    const {size: byteCount} = await RNFS.stat(path);
    return {byteCount, bytes: byteCount > maxByteCount ? null : await readFileBytes(path, byteCount)};
  } finally {
    await deleteCacheDirectory(path.slice(0, path.lastIndexOf('/')));
  }
}

/** Resolves to null when cancelled. `bytes` is null for a file over `maxByteCount`, which is not read. */
async function pickFile({maxByteCount}) {
  const pickedFile = await showDocumentPicker();
  return pickedFile && {name: pickedFile.name ?? '', ...(await readContent(pickedFile, maxByteCount))};
}

export const filePicker = {pickFile};
