import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../styles/theme';

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
