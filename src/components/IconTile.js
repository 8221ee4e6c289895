import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { radii } from '../styles/theme';
import Icon from './Icon';

export default function IconTile({ name, isDestructive }) {
  const { colors } = useTheme();
  const backgroundColor = isDestructive ? colors.errorTint : colors.primaryTint;
  return (
    <View style={[commonStyles.centered, styles.tile, { backgroundColor }]}>
      <Icon name={name} size={20} color={isDestructive ? 'error' : 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 34, height: 34, borderRadius: radii.value },
});
