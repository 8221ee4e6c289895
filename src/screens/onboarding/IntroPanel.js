import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Illustration from '../../components/Illustration';
import { spacing } from '../../styles/theme';

export default function IntroPanel({ name, illustration }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.panel}>
      <Illustration name={illustration} height={Math.min(300, height * 0.36)} />
      <AppText isCentered role="heading" variant="display">
        {t(`onboarding.panels.${name}.title`)}
      </AppText>
      <AppText isCentered color="textSecondary">
        {t(`onboarding.panels.${name}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.lg },
});
