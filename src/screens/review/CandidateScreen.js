import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import EventForm from '../../components/eventForm/EventForm';
import { createDraft } from '../../domain/eventDraft';
import { createNoteFromText } from '../../domain/newsletters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { selectChildren } from '../../state/selectors/childSelectors';
import { candidateSaved, selectScan } from '../../state/slices/scanSlice';
import { saveManualEntry } from '../../state/thunks/scanThunks';
import ScanNotFound from './ScanNotFound';

/** Saves one event, prefilled with the text in which no date was found. */
function ManualEntryForm({ scan }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const children = useSelector(selectChildren);
  const dueDate = useToday();
  const [initialDraft] = useState(() =>
    createDraft({ dueDate, childId: scan.childId, note: createNoteFromText(scan.recognizedText) }),
  );
  return (
    <EventForm
      canShare
      title={t('editor.newTitle')}
      initialDraft={initialDraft}
      childOptions={children}
      onSave={(draft) => dispatch(saveManualEntry(draft))}
      onSaved={() => router.dismissTo('/')}
    />
  );
}

/** Edits `candidate`, or adds one. Review chooses the child and the sharing for all of them. */
function CandidateForm({ candidate }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { createId } = useServices();
  const dueDate = useToday();
  const [initialDraft] = useState(() => candidate?.draft ?? createDraft({ dueDate }));
  return (
    <EventForm
      title={candidate ? t('editor.editTitle') : t('editor.newTitle')}
      initialDraft={initialDraft}
      childOptions={null}
      onSave={(draft) => dispatch(candidateSaved({ id: candidate?.id ?? createId(), draft }))}
    />
  );
}

export default function CandidateScreen() {
  const { id } = useLocalSearchParams();
  const store = useStore();
  // Read once, so that the form stays intact while it closes together with Review.
  const [scan] = useState(() => selectScan(store.getState()));

  if (!scan) return <ScanNotFound />;
  if (scan.candidates.length === 0) return <ManualEntryForm scan={scan} />;
  return <CandidateForm candidate={scan.candidates.find((candidate) => candidate.id === id)} />;
}
