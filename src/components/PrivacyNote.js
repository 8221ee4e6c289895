import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../styles/commonStyles';
import AppText from './AppText';
import Icon from './Icon';

export default function PrivacyNote({ message, color = 'textSecondary' }) {
  return (
    <View style={[commonStyles.centered, styles.note]}>
      <Icon name="shield-lock-outline" size={17} color={color} />
      <AppText variant="caption" color={color} style={commonStyles.shrink}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6 },
});
