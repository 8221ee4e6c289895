import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';

/**
 * The background of every screen, clear of the status bar. The bottom inset belongs to whatever
 * is last on the screen: the tab bar, a ScreenFooter or a ScreenScrollView.
 */
export default function Screen({ tintColor, backgroundColor, children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const background = backgroundColor ?? colors.background;
  return (
    <View
      style={[
        commonStyles.fill,
        { backgroundColor: background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <LinearGradient colors={[tintColor ?? colors.headerTint, background]} style={styles.tint} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: 240 },
});
