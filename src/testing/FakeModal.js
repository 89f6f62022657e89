import {useEffect, useRef} from 'react';
import {Platform, View} from 'react-native';

/** Unlike the preset's mock, this calls `onDismiss` on iOS after it is hidden, as the native modal does. */
export function FakeModal({visible, onDismiss, onRequestClose, children}) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (isDismissed && Platform.OS === 'ios') {
      onDismiss?.();
    }
  }, [visible, onDismiss]);

  return visible ? (
    <View testID="modal" aria-modal onRequestClose={onRequestClose}>
      {children}
    </View>
  ) : null;
}
