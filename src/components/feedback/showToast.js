import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_TIMES_MS = {success: 2500, error: 5000};

/** `type` is success or error. */
export function showToast(message, type = 'success') {
  Toast.show({type, text1: message, visibilityTime: VISIBILITY_TIMES_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
}
