import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MAX_DISPLAY_NAME_LENGTH } from '../../constants/limits';
import { selectSettings } from '../../state/slices/settingsSlice';
import { countCharacters, toSingleLine } from '../../utils/text';

/** Spread `fieldProps` on a TextField. `validate()` shows any error and reports whether it is valid. */
export function useDisplayNameField() {
  const { t } = useTranslation();
  const savedName = useSelector(selectSettings).displayName;
  const [text, setText] = useState(savedName);
  const [showsError, setShowsError] = useState(false);
  const fieldRef = useRef(null);
  const displayName = toSingleLine(text);

  function getError() {
    if (displayName === '') return t('validation.nameRequired');
    if (countCharacters(displayName) <= MAX_DISPLAY_NAME_LENGTH) return null;
    return t('validation.nameTooLong', { nameLength: MAX_DISPLAY_NAME_LENGTH });
  }

  return {
    displayName,
    isEdited: displayName !== savedName,
    validate() {
      setShowsError(true);
      if (getError()) fieldRef.current.focusInvalid();
      return !getError();
    },
    fieldProps: {
      ref: fieldRef,
      showsLabel: true,
      label: t('sharing.displayName'),
      placeholder: t('sharing.displayNamePlaceholder'),
      value: text,
      error: showsError ? getError() : null,
      characterLimit: MAX_DISPLAY_NAME_LENGTH,
      autoCapitalize: 'words',
      returnKeyType: 'done',
      onChangeText: setText,
    },
  };
}
