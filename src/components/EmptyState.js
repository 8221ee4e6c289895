import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { commonStyles } from '../styles/commonStyles';
import { spacing } from '../styles/theme';
import AppText from './AppText';
import Illustration from './Illustration';

const MAX_ILLUSTRATION_HEIGHT = 220;

/** An illustration with a title and a message, for empty, denied and failed states. */
export default function EmptyState({ illustration, title, message, children }) {
  const { height } = useWindowDimensions();
  return (
    <View style={[commonStyles.centered, styles.container]}>
      <Illustration name={illustration} height={Math.min(MAX_ILLUSTRATION_HEIGHT, height * 0.25)} />
      <AppText isCentered role="heading" variant="title">
        {title}
      </AppText>
      {message ? (
        <AppText isCentered color="textSecondary">
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  actions: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
});
