import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { formatDay, formatTime } from '../../i18n/format';
import { spacing } from '../../styles/theme';
import DateTimeButton from '../DateTimeButton';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const INITIAL_PICKER_TIME = '09:00';

export default function ScheduleFields({ dueDate, time, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RowGroup>
      <ListRow icon="calendar-blank-outline" title={t('editor.date')}>
        <DateTimeButton
          mode="date"
          label={t('editor.date')}
          text={formatDay(t, dueDate, today)}
          value={dueDate}
          onChange={(date) => onChange({ dueDate: date })}
        />
      </ListRow>
      <ListRow icon="clock-outline" title={t('editor.time')}>
        <DateTimeButton
          mode="time"
          label={t('editor.time')}
          text={time ? formatTime(time) : t('editor.optional')}
          value={time ?? INITIAL_PICKER_TIME}
          isMuted={!time}
          onChange={(pickedTime) => onChange({ time: pickedTime })}
        />
        {time && (
          <IconButton
            isPlain
            icon="close-circle"
            iconSize={20}
            color="outline"
            label={t('editor.clearTime')}
            targetStyle={styles.clearButton}
            onPress={() => onChange({ time: null })}
          />
        )}
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignItems: 'center', marginHorizontal: -spacing.md },
});
