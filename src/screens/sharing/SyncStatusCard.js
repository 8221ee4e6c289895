import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import {
  SYNC_STATUS_ICONS,
  useSyncStatusAction,
} from '../../components/sharing/useSyncStatusAction';
import Spinner from '../../components/Spinner';
import { formatTime } from '../../i18n/format';
import { selectSharing, selectSyncStatus } from '../../state/slices/sharingSlice';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';
import { TIME_FORMAT } from '../../utils/dates';

function describeStatus(t, status, { queuedCount: count, syncedAt }) {
  if (status === 'synced') {
    return t('sync.syncedAt', { time: formatTime(moment(syncedAt).format(TIME_FORMAT)) });
  }
  if (count > 0 && status === 'syncing') return t('sync.sending', { count });
  if (count > 0 && ['offline', 'failed'].includes(status)) return t('sync.queued', { count });
  return t(`sync.hints.${status}`);
}

export default function SyncStatusCard() {
  const { t } = useTranslation();
  const status = useSelector(selectSyncStatus);
  const sharing = useSelector(selectSharing);
  const action = useSyncStatusAction(status);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={SYNC_STATUS_ICONS[status]}
        leading={
          <View style={[commonStyles.centered, styles.spinner]}>
            <Spinner aria-hidden size={28} />
          </View>
        }
        title={t(`sync.titles.${status}`, { count: sharing.refusedCount })}
        subtitle={describeStatus(t, status, sharing)}
      />
      {/* The action for "disconnected" leads to this screen. */}
      {action && status !== 'disconnected' && (
        <Button isSmall variant="tonal" style={styles.action} {...action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  spinner: { width: 34, height: 34 },
  action: { alignSelf: 'flex-end' },
});
