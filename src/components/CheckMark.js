import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { radii } from '../styles/theme';
import Dot from './Dot';
import Icon from './Icon';
import SpringOnChange from './SpringOnChange';

/** The round box of a checkbox or radio row; the row is the control. */
export default function CheckMark({ isChecked, color, isRadio }) {
  const { colors } = useTheme();
  const appearance = isChecked
    ? { backgroundColor: color ?? colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 2 };
  return (
    <SpringOnChange isActive={isChecked} initialScale={0.8}>
      <View style={[commonStyles.centered, styles.circle, appearance]}>
        {isChecked &&
          (isRadio ? (
            <Dot size={10} color={colors.surface} />
          ) : (
            <Icon name="check-bold" size={16} color="surface" />
          ))}
      </View>
    </SpringOnChange>
  );
}

const styles = StyleSheet.create({
  circle: { width: 26, height: 26, borderRadius: radii.pill },
});
