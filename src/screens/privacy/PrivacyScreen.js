import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';

const TOPIC_ICONS = {
  photos: 'shield-lock-outline',
  recognition: 'text-recognition',
  sharing: 'account-multiple-outline',
  google: 'google',
  ads: 'bullhorn-outline',
  backups: 'cloud-outline',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('privacy.title')} />
      <ScreenScrollView reachesBottom>
        <AppText color="textSecondary" style={styles.introduction}>
          {t('privacy.introduction')}
        </AppText>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <Card key={topic} style={styles.card}>
            <View style={commonStyles.row}>
              <IconTile name={icon} />
              <AppText role="heading" variant="button" style={commonStyles.fill}>
                {t(`privacy.topics.${topic}.title`)}
              </AppText>
            </View>
            <AppText color="textSecondary">{t(`privacy.topics.${topic}.message`)}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
  card: { gap: spacing.sm },
});
