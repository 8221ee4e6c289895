import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DateTile from '../../components/DateTile';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { useTheme } from '../../hooks/useTheme';
import { formatList, formatTime } from '../../i18n/format';
import { candidateRemoved, duplicateAllowed } from '../../state/slices/scanSlice';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';

function describeAddition(t, { time, supplies }) {
  const details = [time && formatTime(time), ...supplies.map(({ label }) => label)].filter(Boolean);
  return t('review.addition', { details: formatList(t, details) });
}

/** A candidate that is already on the child's calendar. Save applies only its `addition`. */
export default function DuplicateCard({ candidate: { id, draft }, addition }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors, getChildColors } = useTheme();
  return (
    <View style={[styles.card, { borderColor: colors.textDisabled }]}>
      <DateTile showsMonth date={draft.dueDate} colors={getChildColors(null)} />
      <View style={commonStyles.fill}>
        <View style={styles.heading}>
          <AppText variant="button" color="textSecondary" style={commonStyles.shrink}>
            {draft.title}
          </AppText>
          <Button
            isSmall
            variant="text"
            label={t('review.addAnyway')}
            style={styles.action}
            onPress={() => dispatch(duplicateAllowed(id))}
          />
        </View>
        <View style={styles.status}>
          <Icon name="calendar-check-outline" size={17} color="success" />
          <AppText variant="label" color="success" style={commonStyles.shrink}>
            {t('review.duplicate')}
          </AppText>
        </View>
        {addition && (
          <View style={commonStyles.row}>
            <AppText variant="label" color="primary" style={commonStyles.fill}>
              {describeAddition(t, addition)}
            </AppText>
            <IconButton
              isPlain
              icon="trash-can-outline"
              color="textSecondary"
              label={t('review.removeCandidate', { title: draft.title })}
              onPress={() => dispatch(candidateRemoved(id))}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: 11,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: -6 },
  action: { marginLeft: 'auto', marginRight: -11 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
