import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import {
  selectHasSchedulingFailed,
  selectNotificationPermission,
} from '../../state/slices/remindersSlice';
import { refreshReminders, requestNotificationPermission } from '../../state/thunks/reminderThunks';
import ReminderRow from './ReminderRow';

export default function RemindersSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { openSystemSettings } = useServices();
  const permission = useSelector(selectNotificationPermission);
  const hasSchedulingFailed = useSelector(selectHasSchedulingFailed);
  const isDenied = permission === 'denied';
  const isBlocked = isDenied || permission === 'requestable';
  const [allowNotifications] = useAsyncAction(
    () => (isDenied ? openSystemSettings() : dispatch(requestNotificationPermission())),
    { errorMessage: t('reminders.systemSettingsFailed') },
  );

  return (
    <Section label={t('reminders.section')}>
      {isBlocked && (
        <Notice
          icon={isDenied ? 'bell-off-outline' : 'bell-outline'}
          message={isDenied ? t('reminders.permissionDenied') : t('reminders.permissionNeeded')}
          actionLabel={isDenied ? t('common.openSettings') : t('reminders.allow')}
          onAction={allowNotifications}
        />
      )}
      {hasSchedulingFailed && !isBlocked && (
        <Notice
          message={t('reminders.schedulingFailed')}
          actionLabel={t('common.retry')}
          onAction={() => dispatch(refreshReminders())}
        />
      )}
      <RowGroup>
        <ReminderRow
          icon="weather-sunset"
          title={t('reminders.morning')}
          timeLabel={t('reminders.morningTime')}
          switchSetting="isMorningReminderEnabled"
          timeSetting="reminderTime"
          isBlocked={isBlocked}
          onPermissionNeeded={allowNotifications}
        />
        <ReminderRow
          icon="weather-night"
          title={t('reminders.evening')}
          timeLabel={t('reminders.eveningTime')}
          switchSetting="isEveningReminderEnabled"
          timeSetting="eveningReminderTime"
          isBlocked={isBlocked}
          onPermissionNeeded={allowNotifications}
        />
      </RowGroup>
    </Section>
  );
}
