import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import {
  selectIsGoogleConnected,
  selectPendingRequestCount,
} from '../../state/selectors/googleSelectors';
import { connectGoogle, disconnectGoogle } from '../../state/thunks/googleThunks';
import GoogleDeletionNotice from './GoogleDeletionNotice';

export default function GoogleAccountRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { googleAuth } = useServices();
  const isConnected = useSelector(selectIsGoogleConnected);
  const count = useSelector(selectPendingRequestCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [connect, isConnecting] = useAsyncAction(() => dispatch(connectGoogle()));
  const [disconnect, isDisconnecting] = useAsyncAction(async () => {
    await dispatch(disconnectGoogle());
    setIsDialogOpen(false);
  });

  const title = t('google.account.title');
  if (!googleAuth.isAvailable) {
    return <ListRow icon="google" title={title} subtitle={t('google.status.unavailable')} />;
  }

  const action = isConnected ? 'disconnect' : 'connect';
  const status = count > 0 ? t('google.account.pending', { count }) : t('google.account.connected');
  return (
    <>
      <ListRow icon="google" title={title} subtitle={isConnected ? status : null}>
        <Button
          isSmall
          variant={isConnected ? 'neutral' : 'tonal'}
          label={t(`google.actions.${action}.label`)}
          aria-label={t(`google.actions.${action}.accessibleName`)}
          isBusy={isConnecting}
          onPress={isConnected ? () => setIsDialogOpen(true) : connect}
        />
      </ListRow>
      <GoogleDeletionNotice />
      <AppDialog
        visible={isDialogOpen}
        isDestructive={count > 0}
        icon="link-variant-off"
        title={t('google.disconnect.title')}
        message={
          count > 0 ? t('google.disconnect.pending', { count }) : t('google.disconnect.message')
        }
        confirmLabel={t('google.disconnect.confirm')}
        isBusy={isDisconnecting}
        onCancel={() => setIsDialogOpen(false)}
        onConfirm={disconnect}
      />
    </>
  );
}
