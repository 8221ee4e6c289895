import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Illustration from '../../components/Illustration';
import { spacing } from '../../styles/theme';

export default function EmptyCalendarCard() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <Illustration name="emptyCalendar" height={Math.min(116, (width - 200) * 0.62)} />
      <View style={styles.texts}>
        <AppText variant="button">{t('calendar.emptyTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('calendar.emptyMessage')}
        </AppText>
        <Button
          variant="solid"
          icon="camera-outline"
          label={t('calendar.scanNow')}
          style={styles.button}
          onPress={() => router.navigate('/scan')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingLeft: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xs },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
