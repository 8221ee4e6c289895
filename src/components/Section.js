import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import AppText from './AppText';

/** A labelled group of a form or of Settings. */
export default function Section({ label, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  label: { paddingHorizontal: spacing.xs, paddingTop: 2 },
});
