import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../styles/theme';

/** Holds a screen's main buttons above the home bar, or above the keyboard when that is open. */
export default function ScreenFooter({ isTransparent, children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.footer,
        { paddingBottom: bottom + spacing.md },
        !isTransparent && [
          styles.bar,
          { backgroundColor: colors.surface, borderColor: colors.divider },
        ],
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  bar: { borderTopWidth: 1 },
});
