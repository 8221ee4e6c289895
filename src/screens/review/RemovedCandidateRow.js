import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useTheme } from '../../hooks/useTheme';
import { candidateRestored } from '../../state/slices/scanSlice';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';

export default function RemovedCandidateRow({ candidate: { id, draft } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[commonStyles.row, styles.row, { borderColor: colors.textDisabled }]}
    >
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={commonStyles.fill}>
        {t('common.deleted', { name: draft.title })}
      </AppText>
      <Button
        isSmall
        variant="text"
        icon="undo"
        label={t('review.undo')}
        onPress={() => dispatch(candidateRestored(id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, borderWidth: 1, borderStyle: 'dashed', borderRadius: radii.card },
});
