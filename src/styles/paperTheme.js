import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export function createPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      surface: colors.surface,
      outlineVariant: colors.divider,
      backdrop: colors.scrim,
    },
  };
}
