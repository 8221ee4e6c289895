import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PrivacyNote from '../../components/PrivacyNote';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import { useServices } from '../../hooks/useServices';
import { formatInvitationCode } from '../../services/sharing/invitationCode';
import { parseInvitation } from '../../services/sharing/parseInvitation';
import { selectShareId } from '../../state/slices/sharingSlice';
import { snackbarShown } from '../../state/slices/snackbarSlice';
import { joinSharing } from '../../state/thunks/sharingThunks';
import { spacing } from '../../styles/theme';
import IncludeUpcomingRow from './IncludeUpcomingRow';
import SharingErrorNotice from './SharingErrorNotice';
import { useDisplayNameField } from './useDisplayNameField';
import { useSharingRequest } from './useSharingRequest';

function AlreadySharing() {
  const { t } = useTranslation();
  return (
    <ScreenScrollView reachesBottom>
      <EmptyState
        illustration="familySharing"
        title={t('join.alreadySharingTitle')}
        message={t('join.alreadySharingMessage')}
      >
        <Button label={t('join.openSharing')} onPress={() => router.dismissTo('/sharing')} />
      </EmptyState>
    </ScreenScrollView>
  );
}

function JoinForm({ initialText }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { sharingProviders } = useServices();
  const isSharing = useSelector(selectShareId) !== null;
  const [text, setText] = useState(initialText);
  const [showsTextError, setShowsTextError] = useState(false);
  // Anyone can send a link, so nothing of this phone is shared without a choice.
  const [includesUpcoming, setIncludesUpcoming] = useState(false);
  const textFieldRef = useRef(null);
  const { displayName, validate, fieldProps } = useDisplayNameField();
  const parsed = parseInvitation(text);

  function getTextError() {
    if (!parsed) return text.trim() === '' ? t('join.codeRequired') : t('join.codeMistyped');
    if (sharingProviders[parsed.providerName]) return null;
    return t(`join.unsupported.${parsed.providerName}`);
  }

  const { send, isSending, errorCode, clearError } = useSharingRequest(async () => {
    setShowsTextError(true);
    if (getTextError()) {
      textFieldRef.current.focusInvalid();
      return;
    }
    if (!validate()) return;
    Keyboard.dismiss();
    await dispatch(joinSharing({ ...parsed, displayName, includesUpcoming }));
    dispatch(snackbarShown({ message: t('join.joined') }));
    router.dismissTo('/');
  });

  function changeText(nextText) {
    setText(nextText);
    setShowsTextError(false);
    clearError();
  }

  if (isSharing && !isSending) return <AlreadySharing />;
  return (
    <>
      <ScreenScrollView>
        <AppText color="textSecondary" style={styles.introduction}>
          {initialText ? t('join.confirmMessage') : t('join.message')}
        </AppText>
        <TextField
          ref={textFieldRef}
          showsLabel
          label={t('join.code')}
          placeholder={t('join.codePlaceholder')}
          value={text}
          error={showsTextError ? getTextError() : null}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={changeText}
        />
        <TextField {...fieldProps} />
        <IncludeUpcomingRow value={includesUpcoming} onChange={setIncludesUpcoming} />
        <PrivacyNote message={t('sharing.noPhotos')} />
      </ScreenScrollView>
      <ScreenFooter>
        <SharingErrorNotice errorCode={errorCode} providerName={parsed?.providerName} />
        <Button label={t('join.action')} isBusy={isSending} onPress={send} />
      </ScreenFooter>
    </>
  );
}

/** Joins after confirmation. A link supplies the `invitation` parameter: a code or an iCloud URL. */
export default function JoinScreen() {
  const { t } = useTranslation();
  const { invitation = '' } = useLocalSearchParams();
  const initialText = formatInvitationCode(String(invitation));
  return (
    <Screen>
      <StackHeader title={t('join.title')} />
      <JoinForm key={initialText} initialText={initialText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
});
