import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../components/AppText';
import { DARK_COLORS } from '../../constants/colors';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';

const CORNER_SIZE = 52;
const CORNER_PATH_PROPS = { d: 'M4 48V24Q4 4 24 4H48', fill: 'none', strokeLinecap: 'round' };
// Each is the top left corner, turned into position.
const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** The dark outline keeps a corner visible over white paper. */
function Corner({ style }) {
  return (
    <View style={[styles.corner, style]}>
      <Svg width={CORNER_SIZE} height={CORNER_SIZE}>
        <Path {...CORNER_PATH_PROPS} stroke={DARK_COLORS.scrim} strokeWidth={7} />
        <Path {...CORNER_PATH_PROPS} stroke={DARK_COLORS.onGradient} strokeWidth={4} />
      </Svg>
    </View>
  );
}

export default function FramingGuide() {
  const { t } = useTranslation();
  return (
    <View style={styles.guide}>
      <View style={commonStyles.fill}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <Corner key={index} style={cornerStyle} />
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
  guide: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
  corner: { position: 'absolute' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.card,
    backgroundColor: DARK_COLORS.surface,
  },
});
