import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectMembership } from '../../state/slices/sharingSlice';
import { changeDisplayName } from '../../state/thunks/sharingThunks';
import { goBack } from '../../utils/navigation';
import SharingErrorNotice from './SharingErrorNotice';
import { useDisplayNameField } from './useDisplayNameField';
import { useSharingRequest } from './useSharingRequest';

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const providerName = useSelector((state) => selectMembership(state)?.provider);
  const { displayName, isEdited, validate, fieldProps } = useDisplayNameField();
  const { allowLeave, dialogProps } = useLeaveGuard(isEdited);
  const { send, isSending, errorCode } = useSharingRequest(async () => {
    if (!validate()) return;
    await dispatch(changeDisplayName(displayName));
    allowLeave();
    goBack();
  });

  return (
    <Screen>
      <StackHeader title={t('sharing.changeName')} />
      <ScreenScrollView>
        <TextField autoFocus {...fieldProps} onSubmitEditing={send} />
      </ScreenScrollView>
      <ScreenFooter>
        <SharingErrorNotice errorCode={errorCode} providerName={providerName} />
        <Button label={t('common.save')} isBusy={isSending} onPress={send} />
      </ScreenFooter>
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
