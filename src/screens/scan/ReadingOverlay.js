import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Photo from '../../components/photo/Photo';
import Reveal from '../../components/Reveal';
import Spinner from '../../components/Spinner';
import { DARK_COLORS } from '../../constants/colors';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';

/** Dims the photo at `uri` while it is read. */
export default function ReadingOverlay({ uri }) {
  const { t } = useTranslation();
  const title = t('scan.reading');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[commonStyles.centered, styles.overlay]}>
      <Photo uri={uri} style={[StyleSheet.absoluteFill, styles.photo]} />
      <Reveal entrance="grow">
        <Card style={styles.card}>
          <Spinner size={48} aria-label={title} />
          <AppText isCentered variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText isCentered variant="caption" color="textSecondary">
            {t('scan.readingDetail')}
          </AppText>
        </Card>
      </Reveal>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, padding: spacing.xl, backgroundColor: DARK_COLORS.background },
  photo: { opacity: 0.4 },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 250,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
  },
  title: { paddingTop: spacing.md },
});
