import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../styles/theme';
import Touchable from './Touchable';

/** A raised surface, which is a button when it has `onPress`. */
export default function Card({ style, ...props }) {
  const { raisedSurface } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, raisedSurface, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
});
