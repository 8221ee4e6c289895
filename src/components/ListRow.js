import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  // With large text, trailing controls move to a second line instead of squeezing the title.
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {icon ? <IconTile name={icon} isDestructive={isDestructive} /> : leading}
      <View style={[styles.texts, isLargeText && styles.wideTexts]}>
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

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} style={rowStyle} onPress={onPress} {...touchableProps}>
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
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  wideTexts: { flexBasis: '55%' },
  texts: { flexGrow: 1, flexShrink: 1 },
});
