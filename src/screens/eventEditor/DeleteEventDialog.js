import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import CheckboxRow from '../../components/CheckboxRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { snackbarShown } from '../../state/slices/snackbarSlice';
import { deleteEvent } from '../../state/thunks/eventThunks';

export default function DeleteEventDialog({ event, allowLeave, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [deleteFromGoogle, setDeleteFromGoogle] = useState(true);

  const [confirm, isDeleting] = useAsyncAction(
    async () => {
      await dispatch(deleteEvent(event.id, { deleteFromGoogle }));
      dispatch(snackbarShown({ message: t('common.deleted', { name: event.title }) }));
      allowLeave();
      // The event's detail screen is normally beneath the editor, and closes with it.
      const isAboveDetail = navigation.getState().routes.at(-2)?.params?.id === event.id;
      router.dismiss(isAboveDetail ? 2 : 1);
    },
    { isFinal: true, errorMessage: t('errors.deleteFailed') },
  );

  return (
    <AppDialog
      visible
      isDestructive
      icon="trash-can-outline"
      title={t('editor.deleteTitle', { title: event.title })}
      message={event.shareId ? t('editor.deleteSharedMessage') : t('editor.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={isDeleting}
      onCancel={onCancel}
      onConfirm={confirm}
    >
      {event.googleEventId && (
        <CheckboxRow
          label={t('common.deleteFromGoogle')}
          isChecked={deleteFromGoogle}
          onChange={setDeleteFromGoogle}
        />
      )}
    </AppDialog>
  );
}
