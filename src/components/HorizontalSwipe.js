import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 50;

/** Reports horizontal swipes over its children, and leaves vertical drags to a scroll view. */
export default function HorizontalSwipe({ onSwipeLeft, onSwipeRight, style, children }) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-15, 15])
    .onEnd(({ translationX }) => {
      if (translationX <= -SWIPE_DISTANCE) onSwipeLeft?.();
      if (translationX >= SWIPE_DISTANCE) onSwipeRight?.();
    });
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
