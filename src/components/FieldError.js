import { StyleSheet } from 'react-native';
import { spacing } from '../styles/theme';
import AppText from './AppText';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <AppText
      role="alert"
      aria-live="assertive"
      variant="label"
      color="error"
      style={styles.message}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
