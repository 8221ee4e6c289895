import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { selectExportStatus } from '../../state/selectors/googleSelectors';
import { exportEvent } from '../../state/thunks/googleThunks';

// On a narrower screen the icon would make the row's Japanese title wrap.
const MIN_WIDTH_FOR_RETRY_ICON = 360;
const APPEARANCE_BY_STATUS = {
  unavailable: {},
  none: { action: 'add' },
  sending: {},
  pending: { color: 'warning', icon: 'cloud-clock-outline' },
  synced: { color: 'success', icon: 'check-circle' },
  outdated: { color: 'warning', action: 'update' },
  addFailed: { color: 'error', action: 'retry' },
  updateFailed: { color: 'error', action: 'retry' },
};

export default function GoogleExportRow({ event }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const { googleAuth } = useServices();
  const exportStatus = useSelector((state) => selectExportStatus(state, event));
  const [requestExport, isBusy] = useAsyncAction(() => dispatch(exportEvent(event.id)));

  const status = googleAuth.isAvailable ? exportStatus : 'unavailable';
  const { color, icon, action } = APPEARANCE_BY_STATUS[status];
  return (
    <ListRow
      icon="calendar-sync-outline"
      title={t('google.calendar')}
      subtitle={t(`google.status.${status}`)}
      subtitleColor={color}
    >
      {status === 'sending' && <Spinner aria-hidden />}
      {icon && <Icon name={icon} size={25} color={color} />}
      {action && (
        <Button
          isSmall
          variant="tonal"
          icon={action === 'retry' && width >= MIN_WIDTH_FOR_RETRY_ICON ? 'refresh' : undefined}
          label={t(`google.actions.${action}.label`)}
          aria-label={t(`google.actions.${action}.accessibleName`)}
          isBusy={isBusy}
          onPress={requestExport}
        />
      )}
    </ListRow>
  );
}
