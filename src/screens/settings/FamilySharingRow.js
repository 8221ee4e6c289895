import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import { selectShareId, selectSharing } from '../../state/slices/sharingSlice';
import { refreshMembers } from '../../state/thunks/sharingThunks';

const selectJoinedCount = (state) =>
  selectSharing(state).members?.filter((member) => !member.isPending).length;

export default function FamilySharingRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSharing = useSelector(selectShareId) !== null;
  const joinedCount = useSelector(selectJoinedCount);
  useFocusEffect(
    useCallback(() => {
      dispatch(refreshMembers());
    }, [dispatch]),
  );

  const activeValue =
    joinedCount > 1 ? t('sharing.peopleCount', { joinedCount }) : t('sharing.isOn');
  return (
    <ListRow
      icon="account-multiple-outline"
      title={t('sharing.title')}
      value={isSharing ? activeValue : t('sharing.isOff')}
      onPress={() => router.navigate('/sharing')}
    />
  );
}
