import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { radii, spacing } from '../styles/theme';
import AppText from './AppText';
import CheckMark from './CheckMark';
import Touchable from './Touchable';

/** One choice inside a dialog. `children` are shown while it is selected. */
export default function RadioOption({ label, description, isSelected, onSelect, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.option, { borderColor: isSelected ? colors.primary : colors.divider }]}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        style={[commonStyles.row, styles.row]}
        onPress={onSelect}
      >
        <CheckMark isRadio isChecked={isSelected} />
        <View style={commonStyles.fill}>
          <AppText variant="strong">{label}</AppText>
          {description ? (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {isSelected && children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 2, borderRadius: radii.tile },
  row: { padding: spacing.md },
  details: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
