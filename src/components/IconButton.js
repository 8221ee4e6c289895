import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { radii } from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round icon button. `isPlain` and `disabled` drop the circle. */
export default function IconButton({
  icon,
  label,
  color = 'text',
  iconSize,
  isPlain,
  disabled,
  style,
  ...touchableProps
}) {
  const { raisedSurface } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      targetStyle={commonStyles.centered}
      style={[commonStyles.centered, styles.circle, !isPlain && !disabled && raisedSurface, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={disabled ? 'textDisabled' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, borderRadius: radii.pill },
});
