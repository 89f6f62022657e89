import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

// Android emits no `Will` events.
const [SHOW_EVENT_NAME, HIDE_EVENT_NAME] =
  Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide'];

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT_NAME, () => setIsVisible(true)),
      Keyboard.addListener(HIDE_EVENT_NAME, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}
