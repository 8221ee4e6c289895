import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import Avatar from '../../components/Avatar';
import CheckboxRow from '../../components/CheckboxRow';
import ChildPicker from '../../components/ChildPicker';
import RadioOption from '../../components/RadioOption';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../hooks/useTheme';
import { selectEventsOfChild } from '../../state/selectors/eventSelectors';
import { snackbarShown } from '../../state/slices/snackbarSlice';
import { deleteChild } from '../../state/thunks/childThunks';

export default function DeleteChildDialog({ child, otherChildren, onCancel, onDeleted }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { getChildColors } = useTheme();
  const events = useSelector((state) => selectEventsOfChild(state, child.id));
  const [deleteEvents, setDeleteEvents] = useState(false);
  const [deleteFromGoogle, setDeleteFromGoogle] = useState(true);
  const [targetChildId, setTargetChildId] = useState(otherChildren[0]?.id ?? null);
  const hasEvents = events.length > 0;
  const hasSiblings = otherChildren.length > 0;

  const [confirm, isDeleting] = useAsyncAction(
    async () => {
      await dispatch(
        deleteChild(child.id, {
          deleteEvents,
          deleteFromGoogle,
          targetChildId: hasEvents ? targetChildId : null,
        }),
      );
      dispatch(snackbarShown({ message: t('common.deleted', { name: child.name }) }));
      onDeleted();
    },
    { isFinal: true, errorMessage: t('errors.deleteFailed') },
  );

  return (
    <AppDialog
      visible
      isDestructive
      header={<Avatar name={child.name} colors={getChildColors(child.color)} size={56} />}
      title={t('deleteChild.title', { name: child.name })}
      message={
        hasEvents ? t('deleteChild.message', { count: events.length }) : t('deleteChild.noEvents')
      }
      confirmLabel={t('common.delete')}
      isBusy={isDeleting}
      onCancel={onCancel}
      onConfirm={confirm}
    >
      {hasEvents && (
        <>
          <RadioOption
            label={hasSiblings ? t('deleteChild.reassign') : t('deleteChild.keep')}
            isSelected={!deleteEvents}
            onSelect={() => setDeleteEvents(false)}
          >
            {hasSiblings && (
              <ChildPicker
                options={otherChildren}
                selectedId={targetChildId}
                onSelect={setTargetChildId}
              />
            )}
          </RadioOption>
          <RadioOption
            label={t('deleteChild.deleteEvents')}
            description={events.some((event) => event.shareId) && t('deleteChild.sharedWarning')}
            isSelected={deleteEvents}
            onSelect={() => setDeleteEvents(true)}
          >
            {events.some((event) => event.googleEventId) && (
              <CheckboxRow
                label={t('common.deleteFromGoogle')}
                isChecked={deleteFromGoogle}
                onChange={setDeleteFromGoogle}
              />
            )}
          </RadioOption>
        </>
      )}
    </AppDialog>
  );
}
