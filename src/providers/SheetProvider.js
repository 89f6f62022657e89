import {createContext, useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {BottomSheet} from '../components/sheets/BottomSheet';

export const OpenSheetContext = createContext(null);

/** Shows at most one bottom sheet for a screen: iOS cannot present two sibling modals. */
export function SheetProvider({children}) {
  const [sheet, setSheet] = useState({key: 0, content: null});

  const openSheet = useCallback(content => {
    Keyboard.dismiss();
    setSheet(({key}) => ({key, content}));
  }, []);

  function handleClosed() {
    // The new key remounts BottomSheet even if another sheet opens in the same render.
    setSheet(({key}) => ({key: key + 1, content: null}));
  }

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      {sheet.content && (
        <BottomSheet key={sheet.key} onClosed={handleClosed}>
          {sheet.content}
        </BottomSheet>
      )}
    </OpenSheetContext>
  );
}
