import {useContext} from 'react';
import {CloseSheetContext} from '../components/sheets/BottomSheet';

/**
 * Returns `closeSheet(afterClose?)` for the enclosing sheet. `afterClose` runs once the native modal is gone, so it
 * can navigate, or open another sheet, the share sheet or the file picker.
 */
export function useCloseSheet() {
  return useContext(CloseSheetContext);
}
