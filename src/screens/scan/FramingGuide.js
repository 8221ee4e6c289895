import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { DARK_COLORS } from '../../constants/colors';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';

// Each is the top left corner, turned into position.
const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export default function FramingGuide() {
  const { t } = useTranslation();
  return (
    <View style={styles.guide}>
      <View style={commonStyles.fill}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
      <View style={styles.hint}>
        <AppText isCentered variant="label" color={DARK_COLORS.text}>
          {t('scan.framingHint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  corner: {
    position: 'absolute',
    width: 46,
    height: 46,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card,
    borderColor: DARK_COLORS.onGradient,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.card,
    backgroundColor: DARK_COLORS.surface,
  },
});
