import {planJsonImport} from '@facetwise/domain/files/planJsonImport.js';
import {isUntouchedInstall} from '@facetwise/domain/files/planRestore.js';
import {getSearchKey} from '@facetwise/domain/names.js';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectImportTarget} from '../../../redux/selectors/fileSelectors';
import {selectSettings} from '../../../redux/selectors/settingsSelectors';
import {useDeferredPlan} from '../import/useDeferredPlan';

/** Returns the import `plan` of `file` under the user's `choices`, which `updateChoices(changes)` merges into. */
export function useJsonPlan(file) {
  const phone = useSelector(selectImportTarget);
  const {userName} = useSelector(selectSettings);
  const [choices, setChoices] = useState({
    fileProfileChoices: {},
    samePersonChoices: {},
    isFromColleague: null,
  });
  const createPlan = useCallback(
    () => planJsonImport(file, phone, {...choices, timestamp: new Date().toISOString()}),
    [file, phone, choices],
  );
  const hasOtherAuthor = getSearchKey(userName) !== getSearchKey(file.authorName);
  const isNewPhone = userName === '' && isUntouchedInstall(phone);
  return {
    ...useDeferredPlan(createPlan),
    choices,
    updateChoices: changes => setChoices({...choices, ...changes}),
    isAuthorUncertain: file.fileType === 'backup' && hasOtherAuthor && !isNewPhone,
  };
}
