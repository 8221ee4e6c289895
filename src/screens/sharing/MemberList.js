import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import Avatar from '../../components/Avatar';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { usePolling } from '../../hooks/usePolling';
import { useTheme } from '../../hooks/useTheme';
import { selectSettings } from '../../state/slices/settingsSlice';
import { selectSharing } from '../../state/slices/sharingSlice';
import { refreshMembers, removeMember } from '../../state/thunks/sharingThunks';
import SharingErrorNotice from './SharingErrorNotice';
import { useSharingRequest } from './useSharingRequest';

const getMemberName = (t, member) => member.displayName || t('members.unnamed');

function MemberRow({ member, canRemove, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = getMemberName(t, member);
  const avatarColors = { base: colors.primaryTint, tint: colors.primaryTint, text: colors.primary };
  return (
    <ListRow
      leading={<Avatar name={member.displayName} colors={avatarColors} size={38} />}
      title={member.isSelf ? t('members.self', { name }) : name}
      subtitle={t(`members.roles.${member.isPending ? 'pending' : member.role}`)}
    >
      {member.isSelf && (
        <IconButton
          isPlain
          icon="pencil-outline"
          color="textSecondary"
          label={t('sharing.changeName')}
          onPress={() => router.navigate('/sharing/name')}
        />
      )}
      {canRemove && !member.isSelf && (
        <IconButton
          isPlain
          icon="minus-circle-outline"
          color="textSecondary"
          label={t('members.removeLabel', { name })}
          onPress={onRemove}
        />
      )}
    </ListRow>
  );
}

function RemoveMemberDialog({ member, providerName, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { send, isSending, errorCode } = useSharingRequest(async () => {
    await dispatch(removeMember(member.id));
    onClose();
  });
  return (
    <AppDialog
      visible
      isDestructive
      icon="account-remove-outline"
      title={t('members.removeTitle', { name: getMemberName(t, member) })}
      message={t('members.removeMessage')}
      confirmLabel={t('members.remove')}
      isBusy={isSending}
      onCancel={onClose}
      onConfirm={send}
    >
      <SharingErrorNotice errorCode={errorCode} providerName={providerName} />
    </AppDialog>
  );
}

export default function MemberList({ canRemove, providerName }) {
  const { t } = useTranslation();
  const { members, membership, failureCount } = useSelector(selectSharing);
  const { displayName } = useSelector(selectSettings);
  const [memberToRemove, setMemberToRemove] = useState(null);
  usePolling(refreshMembers, failureCount === 0);

  // The list comes from the provider. Until it has, this phone knows only its own user.
  const knownMembers = members ?? [
    { id: 'self', displayName, role: membership.role, isSelf: true },
  ];
  return (
    <Section label={members ? t('members.count', { count: members.length }) : t('members.title')}>
      <RowGroup>
        {knownMembers.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            canRemove={canRemove}
            onRemove={() => setMemberToRemove(member)}
          />
        ))}
      </RowGroup>
      {memberToRemove && (
        <RemoveMemberDialog
          member={memberToRemove}
          providerName={providerName}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Section>
  );
}
