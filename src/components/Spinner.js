import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../hooks/useTheme';

export default function Spinner({ size = 22, color = 'primary', ...indicatorProps }) {
  const { colors } = useTheme();
  return <ActivityIndicator size={size} color={colors[color]} {...indicatorProps} />;
}
