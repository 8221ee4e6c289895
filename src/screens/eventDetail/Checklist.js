import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import AllPackedMark from '../../components/AllPackedMark';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SupplyCheckbox from '../../components/SupplyCheckbox';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../hooks/useTheme';
import { uncheckAllSupplies } from '../../state/thunks/supplyThunks';
import { commonStyles } from '../../styles/commonStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../styles/theme';

export default function Checklist({ eventId, supplies, progress, childColors }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const [uncheckAll] = useAsyncAction(() => dispatch(uncheckAllSupplies(eventId)));
  const { checkedCount, totalCount, isAllPacked } = progress;

  return (
    <Card style={styles.card}>
      <View style={[commonStyles.wrappingRow, styles.header]}>
        <AppText role="heading" variant="button">
          {t('event.supplies')}
        </AppText>
        {totalCount > 0 && (
          <AppText
            aria-label={t('event.progress', progress)}
            variant="strong"
            color={childColors.text}
          >
            {`${checkedCount}/${totalCount}`}
          </AppText>
        )}
        {checkedCount > 0 && (
          <Button
            isSmall
            variant="text"
            label={t('detail.uncheckAll')}
            style={styles.uncheckButton}
            onPress={uncheckAll}
          />
        )}
      </View>
      {totalCount > 0 ? (
        <View style={[styles.track, { backgroundColor: colors.divider }]}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * checkedCount) / totalCount}%`, backgroundColor: childColors.base },
            ]}
          />
        </View>
      ) : (
        <AppText color="textSecondary" style={styles.empty}>
          {t('detail.noSupplies')}
        </AppText>
      )}
      {supplies.map((supply, index) => (
        <View key={supply.id}>
          {index > 0 && <Divider bold />}
          <SupplyCheckbox
            supply={supply}
            markColor={childColors.base}
            checkedTextColor="textSecondary"
            style={styles.row}
          />
        </View>
      ))}
      {isAllPacked && (
        <View style={[commonStyles.row, styles.packed, { backgroundColor: colors.primaryTint }]}>
          <AllPackedMark size={28} />
          <AppText variant="strong" color="primary">
            {t('event.allPacked')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  header: { minHeight: MIN_TOUCH_TARGET, alignContent: 'center' },
  uncheckButton: { marginLeft: 'auto', marginRight: -14 },
  track: { marginBottom: spacing.xs, borderRadius: radii.pill },
  bar: { height: 6, borderRadius: radii.pill },
  empty: { paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.sm,
  },
  packed: {
    justifyContent: 'center',
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
});
