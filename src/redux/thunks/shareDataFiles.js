// Each thunk resolves to `{isCancelled}` once the system share sheet has closed.
import {getCalendarDate} from '@facetwise/domain/dates.js';
import {createBackupFile, createExportFile} from '@facetwise/domain/files/createJsonFiles.js';
import {createEvaluationCsv, createProfileCsv} from '@facetwise/domain/files/csvFiles.js';
import {CSV_MIME_TYPE} from '@facetwise/domain/files/csvFormat.js';
import {createFileName} from '@facetwise/domain/files/fileNames.js';
import {JSON_MIME_TYPE} from '@facetwise/domain/files/jsonFormat.js';
import {serializeJsonFile} from '@facetwise/domain/files/serializeJsonFile.js';
import {selectFacetsById} from '../selectors/facetSelectors';
import {selectPositionsById} from '../selectors/positionSelectors';
import {selectLanguage} from '../selectors/settingsSelectors';
import {updateSettings} from '../slices/settingsSlice';

const MIME_TYPES = {csv: CSV_MIME_TYPE, json: JSON_MIME_TYPE};

function createAttachment(labels, extension, textChunks) {
  const name = createFileName({labels, date: getCalendarDate(new Date()), extension});
  return {name, mimeType: MIME_TYPES[extension], textChunks};
}

/**
 * Shares one CSV file for `evaluationIds` and one for the profiles of `positionIds`, each only if it has rows.
 * `fileLabels` holds the words of the file names: `evaluations`, `profiles` and the array `scope`.
 */
export function shareCsvExport({evaluationIds, positionIds, csvFormat, fileLabels, subject}, reportProgress) {
  return async (_dispatch, getState, {platform}) => {
    const state = getState();
    const facets = selectFacetsById(state);
    const positions = selectPositionsById(state);
    const options = {csvFormat, reportProgress};
    const files = [];
    if (evaluationIds.length > 0) {
      const evaluations = evaluationIds.map(id => state.evaluations[id]);
      const records = {evaluations, people: state.people, positions, facets, language: selectLanguage(state)};
      const textChunks = await createEvaluationCsv(records, options);
      files.push(createAttachment([fileLabels.evaluations, ...fileLabels.scope], 'csv', textChunks));
    }
    if (positionIds.length > 0) {
      const textChunks = await createProfileCsv(
        {positions: positionIds.map(id => positions[id]), facets},
        options,
      );
      files.push(createAttachment([fileLabels.profiles, ...fileLabels.scope], 'csv', textChunks));
    }
    return platform.sharing.shareFiles({files, subject});
  };
}

export function shareJsonExport({fileLabels, subject, ...selection}, reportProgress) {
  return async (_dispatch, getState, {platform}) => {
    const authorName = getState().settings.userName;
    const file = createExportFile(getState(), selection, {authorName, createdAt: new Date().toISOString()});
    const textChunks = await serializeJsonFile(file, reportProgress);
    const contentLabel = file.evaluations.length > 0 ? fileLabels.evaluations : fileLabels.profiles;
    const attachment = createAttachment([contentLabel, ...fileLabels.scope, authorName], 'json', textChunks);
    return platform.sharing.shareFiles({files: [attachment], subject});
  };
}

export function shareBackup({fileLabel, subject}, reportProgress) {
  return async (dispatch, getState, {platform}) => {
    const file = createBackupFile(getState(), {
      settings: getState().settings,
      createdAt: new Date().toISOString(),
    });
    const attachment = createAttachment([fileLabel], 'json', await serializeJsonFile(file, reportProgress));
    const result = await platform.sharing.shareFiles({files: [attachment], subject});
    if (!result.isCancelled) {
      dispatch(updateSettings({lastBackupAt: file.createdAt}));
    }
    return result;
  };
}
