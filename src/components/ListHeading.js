import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../styles/commonStyles';
import { spacing } from '../styles/theme';
import AppText from './AppText';

/** The heading above a list of cards. `children` follow the title, and `detail` is at the end. */
export default function ListHeading({ title, detail, children }) {
  return (
    <View style={[commonStyles.wrappingRow, styles.heading]}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {children}
      {detail ? (
        <AppText variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', paddingHorizontal: spacing.xs },
  detail: { marginLeft: 'auto' },
});
