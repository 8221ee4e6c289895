import { RefreshControl } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectShareId, syncPolled } from '../state/slices/sharingSlice';
import { retrySync } from '../state/thunks/sharingThunks';
import { useAsyncAction } from './useAsyncAction';
import { usePolling } from './usePolling';
import { useTheme } from './useTheme';

/**
 * Keeps shared data current while the calling screen is visible. Returns the screen's
 * pull-to-refresh control, or undefined while sharing is off.
 */
export function useSharedListSync() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const isSharing = useSelector(selectShareId) !== null;
  const [refresh, isRefreshing] = useAsyncAction(() => dispatch(retrySync()));
  usePolling(syncPolled, isSharing);

  if (!isSharing) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={refresh}
    />
  );
}
