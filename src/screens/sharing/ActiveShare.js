import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import PrivacyNote from '../../components/PrivacyNote';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useSharedListSync } from '../../hooks/useSharedListSync';
import { invitationChanged, selectSharing } from '../../state/slices/sharingSlice';
import { inviteMember } from '../../state/thunks/sharingThunks';
import InvitationSheet from './InvitationSheet';
import MemberList from './MemberList';
import SharingErrorNotice from './SharingErrorNotice';
import StopSharingDialog from './StopSharingDialog';
import SyncStatusCard from './SyncStatusCard';
import { useSharingRequest } from './useSharingRequest';

export default function ActiveShare() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { membership, invitation } = useSelector(selectSharing);
  const refreshControl = useSharedListSync();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const inviteRequest = useSharingRequest(() => dispatch(inviteMember()));
  const { role, provider } = membership;

  return (
    <>
      <ScreenScrollView reachesBottom refreshControl={refreshControl}>
        <SyncStatusCard />
        <MemberList canRemove={role === 'owner'} providerName={provider} />
        {role === 'owner' && (
          <Button
            variant="outlined"
            icon="account-plus-outline"
            label={t('sharing.invite')}
            isBusy={inviteRequest.isSending}
            onPress={inviteRequest.send}
          />
        )}
        <SharingErrorNotice errorCode={inviteRequest.errorCode} providerName={provider} />
        <PrivacyNote message={t('sharing.noPhotos')} />
        <Button
          variant="dangerTonal"
          label={t(`stopSharing.${role}.button`)}
          style={styles.stopButton}
          onPress={() => setIsConfirmingStop(true)}
        />
      </ScreenScrollView>
      {invitation && (
        <InvitationSheet
          invitation={invitation}
          onClose={() => dispatch(invitationChanged(null))}
        />
      )}
      {isConfirmingStop && (
        <StopSharingDialog role={role} onCancel={() => setIsConfirmingStop(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stopButton: { marginTop: 'auto' },
});
