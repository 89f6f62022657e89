import {createContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

export const ReducedMotionContext = createContext(true);

export function ReducedMotionProvider({children}) {
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}
