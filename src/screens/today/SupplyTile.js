import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import SupplyCheckbox from '../../components/SupplyCheckbox';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';
import { hasJapanese } from '../../styles/typography';

// Screen margin, card padding, tile gap and padding, and the check mark, for one of two columns.
const COLUMN_CHROME_WIDTH = 90;
const CHARACTER_WIDTHS = { japanese: 15, latin: 7.8 };

/** Estimated rather than measured, so that a tick, which changes the weight, moves no tile. */
function fitsHalfRow(label, windowWidth) {
  const labelWidth = Array.from(label).reduce(
    (width, character) => width + CHARACTER_WIDTHS[hasJapanese(character) ? 'japanese' : 'latin'],
    0,
  );
  return labelWidth <= windowWidth / 2 - COLUMN_CHROME_WIDTH;
}

function SupplyTile({ supply, childColors }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isHalfRow = !useIsLargeText() && fitsHalfRow(supply.label, width);
  const backgroundColor = supply.checked ? childColors.tint : colors.surfaceMuted;
  return (
    <SupplyCheckbox
      supply={supply}
      markColor={childColors.base}
      checkedTextColor={childColors.text}
      targetStyle={[styles.target, { flexBasis: isHalfRow ? '50%' : '100%' }]}
      style={[commonStyles.row, styles.tile, { backgroundColor }]}
    />
  );
}

export default memo(SupplyTile);

const styles = StyleSheet.create({
  target: { flexGrow: 1, padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 54,
    paddingLeft: 11,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
});
