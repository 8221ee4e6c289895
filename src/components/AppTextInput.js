import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_TARGET } from '../styles/theme';
import { getTextStyle } from '../styles/typography';

/**
 * A bare text input. Japanese input composition breaks if the text is rewritten, limited by
 * `maxLength` or restyled while it is typed, so the font follows the UI language, and callers
 * store the text unchanged and validate it on save.
 */
export default function AppTextInput({ variant = 'input', style, ...inputProps }) {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...font } = getTextStyle(variant, i18n.language === 'ja');
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        font,
        { color: colors.text },
        inputProps.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
});
