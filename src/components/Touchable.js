import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { MIN_TOUCH_TARGET } from '../styles/theme';

/**
 * The base of every control: a touch target of at least 44 points around a visible part that
 * shrinks while pressed. `style` is for the visible part, and `targetStyle` positions the target.
 */
export default function Touchable({
  role = 'button',
  style,
  targetStyle,
  children,
  ...pressableProps
}) {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;
  return (
    <Pressable role={role} style={[styles.target, targetStyle]} {...pressableProps}>
      {({ pressed }) => (
        <Animated.View style={[PRESS_TRANSITION, style, pressed && pressedStyle]}>
          {children}
        </Animated.View>
      )}
    </Pressable>
  );
}

const PRESS_TRANSITION = {
  transitionProperty: ['transform', 'backgroundColor'],
  transitionDuration: [100, 150],
};

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  scaled: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  dimmed: { opacity: 0.6 },
});
