import {createContext, useCallback, useEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING} from '../../constants/sizes';
import {useEntranceAnimation} from '../../hooks/useEntranceAnimation';
import {useStyles} from '../../hooks/useStyles';

const SLIDE_DISTANCE = 160;

export const CloseSheetContext = createContext(null);

/** Opens on mount at the height of its content, and calls `onClosed` once the native modal is gone. */
export function BottomSheet({onClosed, children}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const closeRequest = useRef(null);
  const entranceProgress = useEntranceAnimation({durationMs: 240, useNativeDriver: false});
  const bottom = entranceProgress.interpolate({inputRange: [0, 1], outputRange: [-SLIDE_DISTANCE, 0]});

  useEffect(() => {
    sheetRef.current.open();
  }, []);

  const closeSheet = useCallback(afterClose => {
    // A second tap during the dismissal is ignored.
    if (closeRequest.current === null) {
      closeRequest.current = {afterClose};
      sheetRef.current?.close();
    }
  }, []);

  function handleClosed() {
    onClosed();
    closeRequest.current?.afterClose?.();
  }

  // iOS drops a presentation that starts before `onDismiss`. Android has no such event, and needs none.
  const isIos = Platform.OS === 'ios';

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={isIos ? undefined : handleClosed}
      customModalProps={{
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onDismiss: isIos ? handleClosed : undefined,
      }}
      customAvoidingViewProps={{behavior: 'padding', onAccessibilityEscape: () => closeSheet()}}
      customStyles={{
        wrapper: [styles.backdrop, {paddingTop: insets.top + SPACING.xl}],
        container: [styles.sheet, {bottom, paddingBottom: insets.bottom}],
        draggableIcon: styles.handle,
      }}
    >
      <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
    </RBSheet>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    backdrop: {backgroundColor: colors.backdrop},
    sheet: {
      height: 'auto',
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    handle: {width: 40, height: 4, backgroundColor: colors.track},
  });
}
