import {useContext, useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {ReducedMotionContext} from '../providers/ReducedMotionProvider';

/** Returns an Animated.Value that runs from 0 to 1 after mount, or stays at 1 if reduced motion is on. */
export function useEntranceAnimation({durationMs, useNativeDriver}) {
  const isMotionReduced = useContext(ReducedMotionContext);
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return undefined;
    }
    const easing = Easing.out(Easing.cubic);
    const animation = Animated.timing(progress, {toValue: 1, duration: durationMs, easing, useNativeDriver});
    animation.start();
    return () => animation.stop();
  }, [durationMs, isMotionReduced, progress, useNativeDriver]);

  return progress;
}
