import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EventForm from '../../components/eventForm/EventForm';
import { createDraft } from '../../domain/eventDraft';
import { selectDefaultChildId, selectSelectedDate } from '../../state/selectors/calendarSelectors';
import { selectChildren } from '../../state/selectors/childSelectors';
import { createEvents } from '../../state/thunks/eventThunks';

export default function NewEventScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const children = useSelector(selectChildren);
  const dueDate = useSelector(selectSelectedDate);
  const childId = useSelector(selectDefaultChildId);
  const [initialDraft] = useState(() => createDraft({ dueDate, childId }));

  return (
    <EventForm
      canShare
      title={t('editor.newTitle')}
      initialDraft={initialDraft}
      childOptions={children}
      onSave={(draft) => dispatch(createEvents([draft]))}
    />
  );
}
