import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {v4 as generateUuid} from 'uuid';
import {convertPathToUrl, deleteCacheDirectory, writeTextFile} from './fileSystem';

// On Android, react-native-share can grant other apps access only to files in the cache directory.
const EXPORTS_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;
// File systems reserve most of these. react-native-fs parses a path as a URL on Android, which adds # and %.
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|#%]/g;

const A4_SIZE_IN_POINTS = {width: 595, height: 842};
// Resolves a document's relative font URLs against the app's assets.
const ANDROID_PDF_OPTIONS = {baseURL: 'file:///android_asset/'};
// The defaults are a grey page without CSS backgrounds, and a margin of 10 points.
const IOS_PDF_OPTIONS = {bgColor: '#FFFFFF', shouldPrintBackgrounds: true, padding: 45};

// Each file gets its own directory, so that a later export cannot replace the attachment of an unsent email.
async function createExportPath(fileName) {
  const directory = `${EXPORTS_DIRECTORY}/${generateUuid()}`;
  await RNFS.mkdir(directory);
  return `${directory}/${fileName.replace(RESERVED_CHARACTER_PATTERN, '-')}`;
}

/** `isCancelled: false` means that the user chose a target, not that anything was delivered. */
async function openShareSheet(options) {
  const {success} = await Share.open({...options, failOnCancel: false});
  return {isCancelled: !success};
}

async function shareFiles({files, subject}) {
  const urls = [];
  for (const {name, textChunks} of files) {
    const path = await createExportPath(name);
    await writeTextFile(path, textChunks);
    urls.push(convertPathToUrl(path));
  }
  // With `urls`, Android offers only the apps that accept several files.
  const attachments = urls.length === 1 ? {url: urls[0]} : {urls};
  return openShareSheet({...attachments, type: files[0].mimeType, subject});
}

async function sharePdf({name, html, subject}) {
  // On Android, generatePDF appends random digits to `fileName`, so the file gets its name afterwards.
  const {filePath} = await generatePDF({
    html,
    ...A4_SIZE_IN_POINTS,
    ...ANDROID_PDF_OPTIONS,
    ...IOS_PDF_OPTIONS,
  });
  const path = await createExportPath(name.endsWith('.pdf') ? name : `${name}.pdf`);
  await RNFS.moveFile(filePath, path);
  return openShareSheet({url: convertPathToUrl(path), type: 'application/pdf', subject});
}

export const sharing = {
  shareFiles,
  sharePdf,
  shareText: message => openShareSheet({message}),
  /** Called at launch, since the receiving app may read a file long after the share sheet has closed. */
  deleteOldFiles: () => deleteCacheDirectory(EXPORTS_DIRECTORY),
};
