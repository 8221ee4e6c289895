import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import ChildFields from '../../components/childForm/ChildFields';
import Illustration from '../../components/Illustration';
import { spacing } from '../../styles/theme';

export default function FirstChildPanel({ form }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
      <View style={styles.heading}>
        <Illustration name="onboardingChild" height={Math.min(180, height * 0.2)} />
        <AppText isCentered role="heading" variant="title">
          {t('onboarding.childTitle')}
        </AppText>
        <AppText isCentered color="textSecondary">
          {t('onboarding.childMessage')}
        </AppText>
      </View>
      <ChildFields form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
});
