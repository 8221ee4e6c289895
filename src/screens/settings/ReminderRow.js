import { useDispatch, useSelector } from 'react-redux';
import DateTimeButton from '../../components/DateTimeButton';
import ListRow from '../../components/ListRow';
import Toggle from '../../components/Toggle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectSettings } from '../../state/slices/settingsSlice';
import { updateSettings } from '../../state/thunks/settingsThunks';

/**
 * The time and switch of one reminder; `timeSetting` and `switchSetting` are keys of the settings.
 * While `isBlocked` the switch shows off but keeps its setting, which applies once permitted.
 */
export default function ReminderRow({
  icon,
  title,
  timeLabel,
  timeSetting,
  switchSetting,
  isBlocked,
  onPermissionNeeded,
}) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const isOn = settings[switchSetting] && !isBlocked;
  const [saveTime] = useAsyncAction((time) => dispatch(updateSettings({ [timeSetting]: time })));
  const [saveSwitch] = useAsyncAction(async (isEnabled) => {
    await dispatch(updateSettings({ [switchSetting]: isEnabled }));
    if (isBlocked) await onPermissionNeeded();
  });

  return (
    <ListRow icon={icon} title={title}>
      <DateTimeButton
        mode="time"
        label={timeLabel}
        text={settings[timeSetting]}
        value={settings[timeSetting]}
        isMuted={!isOn}
        onChange={saveTime}
      />
      <Toggle label={title} value={isOn} onChange={saveSwitch} />
    </ListRow>
  );
}
