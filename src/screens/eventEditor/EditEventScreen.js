import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import EventForm from '../../components/eventForm/EventForm';
import { REMOTE_CHILD_ID } from '../../domain/children';
import { createDraftFromEvent } from '../../domain/eventDraft';
import { selectChildren } from '../../state/selectors/childSelectors';
import { selectEvent, selectEventChild } from '../../state/selectors/eventSelectors';
import { selectSupplies } from '../../state/selectors/supplySelectors';
import { editEvent } from '../../state/thunks/eventThunks';
import EventNotFoundScreen from '../notFound/EventNotFoundScreen';
import DeleteEventDialog from './DeleteEventDialog';

function getEventSnapshot(state, eventId) {
  const event = selectEvent(state, eventId);
  if (!event) return null;
  const child = selectEventChild(state, event);
  const supplies = selectSupplies(state, eventId);
  return { event, supplies, child, draft: createDraftFromEvent(event, supplies, child) };
}

export default function EditEventScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const { id } = useLocalSearchParams();
  const children = useSelector(selectChildren);
  // The form keeps the version that it opened with, whatever a sync changes or deletes meanwhile.
  const [snapshot] = useState(() => getEventSnapshot(store.getState(), id));

  if (!snapshot) return <EventNotFoundScreen />;
  const { event, child, draft: initialDraft } = snapshot;
  return (
    <EventForm
      title={t('editor.editTitle')}
      initialDraft={initialDraft}
      childOptions={child?.id === REMOTE_CHILD_ID ? [child, ...children] : children}
      canShare={!event.isReceived}
      onSave={(draft) => dispatch(editEvent(id, initialDraft, draft, snapshot))}
      renderDeleteDialog={(controls) => <DeleteEventDialog event={event} {...controls} />}
    />
  );
}
