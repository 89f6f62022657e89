import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useSelector} from 'react-redux';

/**
 * `useSelector` that keeps its last value while the screen is not focused. Screens under the top one stay mounted,
 * and would otherwise recompute their lists from all evaluations at every saved rating.
 */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  const lastSelection = useRef(null);
  return useSelector(state => {
    if (isFocused || lastSelection.current === null) {
      lastSelection.current = {value: selector(state)};
    }
    return lastSelection.current.value;
  });
}
