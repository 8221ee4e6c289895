import { useEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { damping: 14, stiffness: 260, mass: 1 };

/** Springs its children into place when `isActive` turns true. Reanimated honors Reduce Motion. */
export default function SpringOnChange({ isActive, initialScale, initialDegrees = 0, children }) {
  const progress = useSharedValue(1);
  const wasActiveRef = useRef(isActive);

  useEffect(() => {
    if (isActive && !wasActiveRef.current) {
      progress.set(0);
      progress.set(withSpring(1, SPRING));
    }
    wasActiveRef.current = isActive;
  }, [isActive, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: initialScale + (1 - initialScale) * progress.get() },
      { rotate: `${initialDegrees * (1 - progress.get())}deg` },
    ],
  }));

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
