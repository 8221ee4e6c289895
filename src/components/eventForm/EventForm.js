import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_NOTE_LENGTH,
  MAX_SUPPLY_COUNT,
  MAX_SUPPLY_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { areDraftsEqual, normalizeDraft, validateDraft } from '../../domain/eventDraft';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { countCharacters } from '../../utils/text';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import ChildPicker from '../ChildPicker';
import DiscardDialog from '../DiscardDialog';
import IconButton from '../IconButton';
import Screen from '../Screen';
import ScreenFooter from '../ScreenFooter';
import ScreenScrollView from '../ScreenScrollView';
import Section from '../Section';
import ShareToggleRow from '../ShareToggleRow';
import StackHeader from '../StackHeader';
import TextField from '../TextField';
import ScheduleFields from './ScheduleFields';
import SupplyFields from './SupplyFields';

const LIMITS = {
  titleLength: MAX_TITLE_LENGTH,
  labelLength: MAX_SUPPLY_LABEL_LENGTH,
  noteLength: MAX_NOTE_LENGTH,
  supplyCount: MAX_SUPPLY_COUNT,
};

/**
 * The event editor screen, for stored events and for scanned candidates.
 *
 * @param {object} props
 * @param {import('../../domain/eventDraft').EventDraft} props.initialDraft
 * @param {object[] | null} props.childOptions Null hides the child picker.
 * @param {boolean} props.canShare False hides the share switch.
 * @param {(draft: object) => unknown} props.onSave Receives a valid, normalized draft.
 * @param {() => void} [props.onSaved] Leaves the screen after a save; goes back by default.
 * @param {(controls: { onCancel: () => void, allowLeave: () => void }) => React.ReactNode}
 *   [props.renderDeleteDialog] Adds the delete button.
 */
export default function EventForm({
  title,
  initialDraft,
  childOptions,
  canShare,
  onSave,
  onSaved = goBack,
  renderDeleteDialog,
}) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const fieldRefs = useRef({});

  const normalizedDraft = normalizeDraft(draft);
  const errorCodes = validateDraft(normalizedDraft);
  const { allowLeave, dialogProps } = useLeaveGuard(!areDraftsEqual(draft, initialDraft));

  const [save, isSaving] = useAsyncAction(
    async () => {
      await onSave(normalizedDraft);
      allowLeave();
      onSaved();
    },
    { isFinal: true },
  );

  function submit() {
    const [firstInvalidField] = Object.keys(errorCodes);
    if (!firstInvalidField) return save();
    setShowsErrors(true);
    return fieldRefs.current[firstInvalidField]?.focusInvalid();
  }

  const updateDraft = (fields) => setDraft((current) => ({ ...current, ...fields }));
  const getError = (field) =>
    showsErrors && errorCodes[field] && t(`validation.${errorCodes[field]}`, LIMITS);
  const registerField = (field) => (handle) => {
    fieldRefs.current[field] = handle;
  };
  const isTitleTooLong = countCharacters(draft.title) > MAX_TITLE_LENGTH;

  return (
    <Screen>
      <StackHeader isModal title={title}>
        {renderDeleteDialog && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('common.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </StackHeader>
      <ScreenScrollView>
        <TextField
          ref={registerField('title')}
          showsLabel
          variant="headline"
          label={t('editor.title')}
          placeholder={t('editor.titlePlaceholder')}
          value={draft.title}
          error={getError('title')}
          characterLimit={isTitleTooLong ? MAX_TITLE_LENGTH : undefined}
          returnKeyType="done"
          onChangeText={(text) => updateDraft({ title: text })}
        />
        <ScheduleFields dueDate={draft.dueDate} time={draft.time} onChange={updateDraft} />
        {childOptions && (
          <Section label={t('editor.child')}>
            <ChildPicker
              options={childOptions}
              selectedId={draft.childId}
              onSelect={(childId) => updateDraft({ childId })}
            />
          </Section>
        )}
        <Section label={t('event.supplies')}>
          <SupplyFields
            rows={draft.supplies}
            color={childOptions?.find((child) => child.id === draft.childId)?.color}
            getError={getError}
            registerField={registerField}
            onChange={(supplies) => updateDraft({ supplies })}
          />
        </Section>
        <Section label={t('event.note')}>
          <TextField
            ref={registerField('note')}
            multiline
            label={t('event.note')}
            placeholder={t('editor.notePlaceholder')}
            value={draft.note}
            error={getError('note')}
            characterLimit={MAX_NOTE_LENGTH}
            onChangeText={(note) => updateDraft({ note })}
          />
        </Section>
        {canShare && (
          <ShareToggleRow
            value={draft.isShared}
            onChange={(isShared) => updateDraft({ isShared })}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.save')} isBusy={isSaving} onPress={submit} />
      </ScreenFooter>
      <DiscardDialog {...dialogProps} />
      {isConfirmingDelete &&
        renderDeleteDialog({ allowLeave, onCancel: () => setIsConfirmingDelete(false) })}
    </Screen>
  );
}
