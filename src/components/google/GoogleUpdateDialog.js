import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectUpdateOfferEvent } from '../../state/selectors/googleSelectors';
import { updateOfferClosed } from '../../state/slices/googleSlice';
import { exportEvent } from '../../state/thunks/googleThunks';
import AppDialog from '../AppDialog';

/** Offers to update Google after an edit. It is mounted at the root, because the editor closes. */
export default function GoogleUpdateDialog() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const event = useSelector(selectUpdateOfferEvent);
  const [confirm, isBusy] = useAsyncAction(async () => {
    await dispatch(exportEvent(event.id));
    dispatch(updateOfferClosed());
  });

  if (!event) return null;
  return (
    <AppDialog
      visible
      icon="calendar-sync-outline"
      title={t('google.updateOffer.title')}
      message={t('google.updateOffer.message', { title: event.title })}
      cancelLabel={t('google.updateOffer.decline')}
      confirmLabel={t('google.updateOffer.confirm')}
      isBusy={isBusy}
      onCancel={() => dispatch(updateOfferClosed())}
      onConfirm={confirm}
    />
  );
}
