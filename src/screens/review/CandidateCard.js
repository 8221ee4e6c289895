import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DateTile from '../../components/DateTile';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { isLowConfidence } from '../../domain/candidates';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatDay, formatTime } from '../../i18n/format';
import { candidateRemoved } from '../../state/slices/scanSlice';
import { commonStyles } from '../../styles/commonStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';

function describeWarning(t, { warning, draft }, today) {
  return {
    title: warning === 'titleMissing' ? t('review.checkTitle') : t('review.checkDate'),
    reason: t(`review.warnings.${warning}`, {
      month: formatDate(t, draft.dueDate, 'month'),
      date: formatDay(t, draft.dueDate, today),
    }),
  };
}

function WarningMessage({ title, reason }) {
  return (
    <View style={styles.warning}>
      <Icon name="alert-circle" size={19} color="warning" />
      <View style={commonStyles.fill}>
        <AppText variant="label" color="warning">
          {title}
        </AppText>
        <AppText variant="caption" color="warning">
          {reason}
        </AppText>
      </View>
    </View>
  );
}

function SupplyChips({ supplies, backgroundColor }) {
  return (
    <View style={styles.supplies}>
      {supplies.map(({ id, label }) => (
        <View key={id} style={[styles.supply, { backgroundColor }]}>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

/** A tap shows the candidate's line in the photo through `onSelect`, or without that edits it. */
function CandidateCard({ candidate, childColors, isSelected, onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const today = useToday();
  const { title, dueDate, time, supplies, note } = candidate.draft;
  const warning = isLowConfidence(candidate) && describeWarning(t, candidate, today);
  const unselectedBorderColor = warning ? colors.warningOutline : 'transparent';
  const description = [title, formatDay(t, dueDate, today), time && formatTime(time)]
    .concat(supplies.map(({ label }) => label))
    .concat(warning ? [warning.title, warning.reason] : []);

  const openEditor = () => router.navigate(`/scan/candidate?id=${candidate.id}`);

  function selectCandidate() {
    playHaptic('selection');
    onSelect(candidate.id);
  }

  return (
    <View>
      <Card
        aria-label={description.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        style={[
          styles.card,
          { borderColor: isSelected ? colors.primary : unselectedBorderColor },
          warning && { backgroundColor: colors.warningTint },
        ]}
        onPress={onSelect ? selectCandidate : openEditor}
      >
        <View style={styles.content}>
          <DateTile
            showsMonth
            date={dueDate}
            colors={warning ? { tint: colors.surface, text: colors.warning } : childColors}
          />
          <View style={styles.texts}>
            <View style={[commonStyles.wrappingRow, styles.heading]}>
              <AppText variant="button" style={commonStyles.shrink}>
                {title}
              </AppText>
              {time && (
                <View style={styles.time}>
                  <Icon name="clock-outline" size={14} color="textSecondary" />
                  <AppText variant="caption" color="textSecondary">
                    {formatTime(time)}
                  </AppText>
                </View>
              )}
            </View>
            <SupplyChips
              supplies={supplies}
              backgroundColor={warning ? colors.surface : colors.surfaceMuted}
            />
            {note !== '' && (
              <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                {note}
              </AppText>
            )}
          </View>
        </View>
        {warning && <WarningMessage {...warning} />}
      </Card>
      {/* Outside the card, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.actions}>
        <IconButton
          isPlain
          icon="pencil-outline"
          color="primary"
          label={t('review.editCandidate', { title })}
          onPress={openEditor}
        />
        <IconButton
          isPlain
          icon="trash-can-outline"
          color="textSecondary"
          label={t('review.removeCandidate', { title })}
          onPress={() => dispatch(candidateRemoved(candidate.id))}
        />
      </View>
    </View>
  );
}

export default memo(CandidateCard);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 10, borderWidth: 2 },
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 6 },
  heading: { minHeight: 30, alignContent: 'center', marginRight: MIN_TOUCH_TARGET * 2 - 14 },
  time: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  supplies: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  supply: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4, borderRadius: radii.tile },
  warning: { flexDirection: 'row', gap: 6, paddingHorizontal: 2 },
  actions: { position: 'absolute', top: 5, right: 2, flexDirection: 'row' },
});
