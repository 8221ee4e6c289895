import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GradientFill from '../../components/GradientFill';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { commonStyles } from '../../styles/commonStyles';
import { radii, shadows, spacing } from '../../styles/theme';

export default function AddButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('calendar.addEvent')}
      targetStyle={styles.target}
      style={[commonStyles.centered, styles.button]}
      onPress={onPress}
    >
      <GradientFill />
      <Icon name="plus" size={30} color="onGradient" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  button: { width: 56, height: 56, borderRadius: radii.pill, boxShadow: shadows.action },
});
