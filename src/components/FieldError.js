import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { spacing } from '../styles/theme';
import AppText from './AppText';

export default function FieldError({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="label" color="error" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
