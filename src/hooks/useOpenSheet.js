import {useContext} from 'react';
import {OpenSheetContext} from '../providers/SheetProvider';

/** Returns `openSheet(content)`, which shows the element `content` in the screen's bottom sheet. */
export function useOpenSheet() {
  return useContext(OpenSheetContext);
}
