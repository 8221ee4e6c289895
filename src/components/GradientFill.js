import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii } from '../styles/theme';

/** Fills its parent with the brand gradient. */
export default function GradientFill({ borderRadius = radii.pill }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
