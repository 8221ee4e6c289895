import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * Shows `text` and opens the system picker on `value`: `YYYY-MM-DD` in `date` mode, `HH:mm` in
 * `time` mode.
 */
export default function DateTimeButton({ mode, label, text, value, isMuted, onChange }) {
  const { colors } = useTheme();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        targetStyle={styles.target}
        style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <AppText isCentered variant="strong" color={isMuted ? 'textSecondary' : 'text'}>
          {text}
        </AppText>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={value}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '62%' },
  button: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.value },
});
