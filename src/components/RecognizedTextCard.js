import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../styles/commonStyles';
import { spacing } from '../styles/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

export default function RecognizedTextCard({ text, isPasted }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={commonStyles.row}>
        <Icon name="text-recognition" size={17} color="textSecondary" />
        <AppText role="heading" variant="label" color="textSecondary" style={commonStyles.fill}>
          {isPasted ? t('newsletter.pastedText') : t('newsletter.recognizedText')}
        </AppText>
      </View>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
