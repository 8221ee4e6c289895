import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { radii, spacing } from '../styles/theme';
import { playHaptic } from '../utils/haptics';
import { countCharacters } from '../utils/text';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldError from './FieldError';
import Icon from './Icon';

const SHAKE_OFFSETS = [-6, 6, -6, 0];
const SHAKE_STEP_MS = 60;

function CharacterCount({ value, characterLimit }) {
  const count = countCharacters(value);
  return (
    <AppText
      variant="caption"
      color={count > characterLimit ? 'error' : 'textSecondary'}
      style={styles.count}
    >
      {`${count}/${characterLimit}`}
    </AppText>
  );
}

/**
 * A text input in a card. `label` is shown inside it with `showsLabel`; otherwise a Section shows
 * it. `characterLimit` only adds a counter. `ref.current.focusInvalid()` reports a blocked save.
 */
export default function TextField({
  ref,
  label,
  showsLabel,
  error,
  characterLimit,
  inputStyle,
  ...inputProps
}) {
  const { colors, raisedSurface } = useTheme();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  useImperativeHandle(ref, () => ({
    focusInvalid() {
      inputRef.current.focus();
      playHaptic('error');
      const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }));
      shakeOffset.set(withSequence(...steps));
    },
  }));

  const validBorderColor = isFocused ? colors.primary : 'transparent';
  const count = characterLimit && (
    <CharacterCount value={inputProps.value} characterLimit={characterLimit} />
  );
  return (
    <View>
      <Animated.View
        style={[
          styles.field,
          raisedSurface,
          { borderColor: error ? colors.error : validBorderColor },
          shakeStyle,
        ]}
      >
        {showsLabel && (
          <AppText
            aria-hidden
            variant="label"
            color={error ? 'error' : 'textSecondary'}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        <View style={commonStyles.row}>
          <AppTextInput
            ref={inputRef}
            aria-label={label}
            style={[commonStyles.fill, inputProps.multiline && styles.multilineInput, inputStyle]}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
          {!inputProps.multiline && count}
          {error ? <Icon name="alert-circle" color="error" /> : null}
        </View>
        {inputProps.multiline && count}
      </Animated.View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  label: { marginBottom: -spacing.sm, paddingTop: 6 },
  multilineInput: { minHeight: 84, paddingTop: 10 },
  count: { textAlign: 'right', paddingVertical: spacing.xs },
});
