import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { radii, spacing } from '../styles/theme';
import AppText from './AppText';
import CheckMark from './CheckMark';
import Touchable from './Touchable';

/** An option inside a dialog. */
export default function CheckboxRow({ label, isChecked, onChange }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={[commonStyles.row, styles.row, { backgroundColor: colors.surfaceMuted }]}
      onPress={() => onChange(!isChecked)}
    >
      <CheckMark isChecked={isChecked} />
      <AppText variant="label" style={commonStyles.fill}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, padding: spacing.md, borderRadius: radii.tile },
});
