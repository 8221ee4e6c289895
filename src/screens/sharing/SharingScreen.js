import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { selectShareId } from '../../state/slices/sharingSlice';
import ActiveShare from './ActiveShare';
import SharingIntroduction from './SharingIntroduction';

export default function SharingScreen() {
  const { t } = useTranslation();
  const isSharing = useSelector(selectShareId) !== null;
  return (
    <Screen>
      <StackHeader title={t('sharing.title')} />
      {isSharing ? <ActiveShare /> : <SharingIntroduction />}
    </Screen>
  );
}
