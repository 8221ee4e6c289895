import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';

export default function SegmentedControl({ options, selectedValue, onSelect }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.divider }]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            targetStyle={commonStyles.fill}
            style={[
              commonStyles.centered,
              styles.segment,
              isSelected && { backgroundColor: colors.surface },
            ]}
            onPress={() => onSelect(value)}
          >
            <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  segment: { minHeight: 36, borderRadius: radii.pill },
});
