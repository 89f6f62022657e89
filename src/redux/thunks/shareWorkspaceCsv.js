import {getCalendarDate} from '@facetwise/domain/dates.js';
import {createWorkspaceCsv} from '@facetwise/domain/files/csvFiles.js';
import {CSV_MIME_TYPE, getDefaultCsvFormat} from '@facetwise/domain/files/csvFormat.js';
import {createFileName} from '@facetwise/domain/files/fileNames.js';
import {selectWorkspace} from '../selectors/connectionSelectors';
import {sendWorkspaceRequest} from './apiRequests';

const PAGE_SIZE = 500;
/** The part of the progress bar that the download takes. */
const DOWNLOAD_FRACTION = 0.7;

/** Shares every submitted evaluation that matches `filters`. `expectedCount` only scales the progress. */
export function shareWorkspaceCsv({filters, expectedCount, subject, reportProgress}) {
  return async (dispatch, getState, {platform}) => {
    const labels = [selectWorkspace(getState()).name, filters.periodLabel];
    const evaluations = [];
    let cursor = null;
    do {
      await reportProgress(DOWNLOAD_FRACTION * Math.min(1, evaluations.length / expectedCount));
      const params = {...filters, cursor, limit: PAGE_SIZE};
      const page = await dispatch(sendWorkspaceRequest({path: '/evaluations', params}));
      evaluations.push(...page.evaluations);
      cursor = page.nextCursor;
    } while (cursor !== null);

    const csvFormat = getDefaultCsvFormat(platform.locale.getDecimalSeparator());
    const textChunks = await createWorkspaceCsv(evaluations, {
      csvFormat,
      reportProgress: fraction => reportProgress(DOWNLOAD_FRACTION + (1 - DOWNLOAD_FRACTION) * fraction),
    });
    const name = createFileName({labels, date: getCalendarDate(new Date()), extension: 'csv'});
    await platform.sharing.shareFiles({files: [{name, mimeType: CSV_MIME_TYPE, textChunks}], subject});
  };
}
