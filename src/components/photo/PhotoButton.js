import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DARK_COLORS } from '../../constants/colors';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** Frames a cropped photo, and opens the whole one when tapped. */
export default function PhotoButton({ newsletterId, height, children, ...touchableProps }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('newsletter.enlargePhoto')}
      style={[styles.frame, { height }]}
      onPress={() => router.navigate(`/newsletters/${newsletterId}/photo`)}
      {...touchableProps}
    >
      {children}
      <View style={[commonStyles.centered, styles.badge]}>
        <Icon name="arrow-expand" size={17} color="onGradient" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    backgroundColor: DARK_COLORS.divider,
    opacity: 0.85,
  },
});
