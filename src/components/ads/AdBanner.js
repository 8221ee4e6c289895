import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Illustration from '../Illustration';
import Reveal from '../Reveal';
import Touchable from '../Touchable';

const COMPACT_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

/** @param {{ banner: import('../../ads/banners').Banner }} props */
export default function AdBanner({ banner, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`ads.banners.${banner.id}.title`);
  const message = t(`ads.banners.${banner.id}.message`);
  return (
    <Reveal>
      <Touchable
        role="link"
        aria-label={t('ads.bannerLabel', { title, message })}
        style={[commonStyles.row, styles.banner, { backgroundColor: colors.primaryTint }]}
        onPress={onPress}
      >
        <Illustration name={banner.illustration} height={42} />
        <View style={commonStyles.fill}>
          <AppText variant="label" {...COMPACT_TEXT}>
            {title}
          </AppText>
          <View style={styles.messageRow}>
            <View style={[styles.adLabel, { borderColor: colors.outline }]}>
              <AppText variant="micro" color="textSecondary" {...COMPACT_TEXT}>
                {t('ads.label')}
              </AppText>
            </View>
            <AppText variant="micro" color="primary" style={commonStyles.shrink} {...COMPACT_TEXT}>
              {message}
            </AppText>
          </View>
        </View>
        <Icon name="chevron-right" size={20} color="primary" />
      </Touchable>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 50, paddingHorizontal: spacing.sm, borderRadius: radii.tile },
  messageRow: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 2 },
  adLabel: { paddingHorizontal: spacing.xs, borderWidth: 1, borderRadius: spacing.xs },
});
