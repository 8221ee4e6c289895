import { useIsFocused } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import PrivacyNote from '../../components/PrivacyNote';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import Section from '../../components/Section';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import {
  InputTooLargeError,
  MAX_INPUT_CHARACTER_COUNT,
  MAX_INPUT_LINE_COUNT,
} from '../../extraction';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { reportError } from '../../state/thunks/reportError';
import { scanText } from '../../state/thunks/scanThunks';

const LIMITS = {
  characterLimit: MAX_INPUT_CHARACTER_COUNT.toLocaleString('en'),
  lineLimit: MAX_INPUT_LINE_COUNT.toLocaleString('en'),
};
// Leaves room for the keyboard; a longer text scrolls inside the field.
const FIELD_HEIGHT_RATIO = 0.3;

export default function PasteScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  const fieldRef = useRef(null);
  const [text, setText] = useState('');
  const [errorCode, setErrorCode] = useState(null);
  const isEmpty = text.trim() === '';
  // This screen stays beneath Review, so that going back keeps the text, and closes with it on save.
  const { dialogProps } = useLeaveGuard(useIsFocused() && !isEmpty);

  function changeText(newText) {
    setText(newText);
    setErrorCode(null);
  }

  function showError(code) {
    setErrorCode(code);
    fieldRef.current.focusInvalid();
  }

  const [pasteClipboard] = useAsyncAction(
    async () => {
      const clipboardText = await getStringAsync();
      if (clipboardText === '') setErrorCode('clipboardEmpty');
      else changeText(isEmpty ? clipboardText : `${text}\n${clipboardText}`);
    },
    { errorMessage: t('paste.errors.clipboardEmpty') },
  );

  function submit() {
    if (isEmpty) {
      showError('textRequired');
      return;
    }
    try {
      dispatch(scanText(text));
      Keyboard.dismiss();
      router.navigate('/scan/review');
    } catch (error) {
      if (error instanceof InputTooLargeError) showError('tooLarge');
      else dispatch(reportError(error, t('scan.readFailed')));
    }
  }

  return (
    <Screen>
      <StackHeader title={t('paste.title')} />
      <ScreenScrollView>
        <Section label={t('paste.label')}>
          <TextField
            ref={fieldRef}
            multiline
            label={t('paste.label')}
            placeholder={t('paste.placeholder')}
            value={text}
            error={errorCode && t(`paste.errors.${errorCode}`, LIMITS)}
            inputStyle={{ height: height * FIELD_HEIGHT_RATIO }}
            onChangeText={changeText}
          />
        </Section>
        <Button
          variant="tonal"
          icon="content-paste"
          label={t('paste.fromClipboard')}
          onPress={pasteClipboard}
        />
        <PrivacyNote message={t('paste.privacy')} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('paste.submit')} onPress={submit} />
      </ScreenFooter>
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
