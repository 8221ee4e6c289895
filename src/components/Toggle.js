import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme';
import { radii } from '../styles/theme';
import { playHaptic } from '../utils/haptics';
import Touchable from './Touchable';

/** A switch with the same shape on iOS and Android. */
export default function Toggle({ label, value, onChange, disabled }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: value ? colors.onPrimary : colors.surface,
            transform: [{ translateX: value ? 20 : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : 150,
          },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
});
