import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../styles/commonStyles';
import { spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A row of a RowGroup. `children` are its trailing controls. With `onPress` the whole row is a
 * button, so it must not contain other controls. `leading` replaces the `icon` tile.
 */
export default function ListRow({
  icon,
  leading,
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  isDestructive,
  onPress,
  children,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <IconTile name={icon} isDestructive={isDestructive} /> : leading}
      <View style={styles.texts}>
        <AppText variant="strong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="caption" color="textSecondary" style={commonStyles.shrink}>
          {value}
        </AppText>
      ) : null}
      {children}
      {onPress && !children && !isDestructive && <Icon name="chevron-right" color="outline" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} style={styles.row} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 6,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
