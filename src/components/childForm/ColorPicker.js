import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHILD_COLORS, getChildPalette } from '../../constants/colors';
import { getAvailableColors } from '../../domain/children';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';

const SWATCH_SIZE = 42;

function Swatch({ color, owner, isSelected, isDisabled, onPress }) {
  const { t } = useTranslation();
  const childColors = useTheme().getChildColors(color);
  const colorName = t(`colors.${getChildPalette(color).name}`);
  return (
    <Touchable
      role="radio"
      aria-label={owner ? t('childEditor.colorUsedBy', { colorName, name: owner.name }) : colorName}
      aria-checked={isSelected}
      disabled={isDisabled}
      targetStyle={styles.target}
      style={styles.swatch}
      onPress={onPress}
    >
      <View style={[styles.ring, { borderColor: isSelected ? childColors.base : 'transparent' }]}>
        {owner && !isSelected ? (
          <Avatar name={owner.name} colors={childColors} size={SWATCH_SIZE} />
        ) : (
          <View style={[commonStyles.centered, styles.fill, { backgroundColor: childColors.base }]}>
            {isSelected && <Icon name="check-bold" color="surface" />}
          </View>
        )}
      </View>
      <AppText
        variant="micro"
        color={isSelected ? childColors.text : 'textSecondary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {isDisabled ? t('childEditor.inUse') : colorName}
      </AppText>
    </Touchable>
  );
}

export default function ColorPicker({ selectedColor, otherChildren, onSelect }) {
  const availableColors = getAvailableColors(otherChildren);
  return (
    <Card role="radiogroup" style={styles.grid}>
      {CHILD_COLORS.map((color) => (
        <Swatch
          key={color}
          color={color}
          owner={otherChildren.find((child) => child.color === color)}
          isSelected={color === selectedColor}
          isDisabled={color !== selectedColor && !availableColors.includes(color)}
          onPress={() => {
            playHaptic('selection');
            onSelect(color);
          }}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  target: { width: '25%' },
  swatch: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  ring: { padding: 4, borderWidth: 2, borderRadius: radii.pill },
  fill: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.pill },
});
