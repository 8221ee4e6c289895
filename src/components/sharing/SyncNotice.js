import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSharing, selectSyncProblem } from '../../state/slices/sharingSlice';
import Notice from '../Notice';
import { SYNC_STATUS_ICONS, useSyncStatusAction } from './useSyncStatusAction';

function ProblemNotice({ status }) {
  const { t } = useTranslation();
  const { membership, queuedCount, refusedCount } = useSelector(selectSharing);
  const action = useSyncStatusAction(status);

  function getMessage() {
    if (status === 'ended') return t(`sync.ended.${membership.role}`);
    if (status === 'offline' && queuedCount > 0) {
      return t('sync.offlineWithQueue', { count: queuedCount });
    }
    return t(`sync.titles.${status}`, { count: refusedCount });
  }

  return (
    <Notice
      icon={SYNC_STATUS_ICONS[status]}
      message={getMessage()}
      actionLabel={action?.label}
      onAction={action?.onPress}
    />
  );
}

/** Renders nothing unless the sync status needs attention. */
export default function SyncNotice() {
  const status = useSelector(selectSyncProblem);
  return status && <ProblemNotice status={status} />;
}
