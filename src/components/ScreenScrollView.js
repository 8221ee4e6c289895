import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from '../styles/commonStyles';
import { spacing } from '../styles/theme';

// Room for a one-button footer above the keyboard, and for the focused field's error.
const KEYBOARD_CLEARANCE = 120;

/**
 * A screen's scrolling content, which keeps the focused field above the keyboard. Pass
 * `reachesBottom` when neither a footer nor the tab bar follows it.
 */
export default function ScreenScrollView({ reachesBottom, contentStyle, ...scrollViewProps }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={commonStyles.fill}
      contentContainerStyle={[
        commonStyles.screenContent,
        reachesBottom && { paddingBottom: bottom + spacing.xxl },
        contentStyle,
      ]}
      {...scrollViewProps}
    />
  );
}
