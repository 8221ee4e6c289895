import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import SyncNotice from '../../components/sharing/SyncNotice';
import { useServices } from '../../hooks/useServices';

/** What sharing does, while it is off. The `eventId` parameter is the event that led here. */
export default function SharingIntroduction() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const { server, icloud } = useServices().sharingProviders;

  if (!server && !icloud) {
    return (
      <ScreenScrollView reachesBottom>
        <EmptyState
          illustration="familySharing"
          title={t('sharing.unavailableTitle')}
          message={t('sharing.unavailableMessage')}
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScreenScrollView>
        <SyncNotice />
        <View>
          <EmptyState
            illustration="familySharing"
            title={t('sharing.introTitle')}
            message={t('sharing.introMessage')}
          />
        </View>
        <RowGroup>
          <ListRow icon="calendar-check-outline" title={t('sharing.sharesEvents')} />
          <ListRow icon="shield-lock-outline" title={t('sharing.noPhotos')} />
        </RowGroup>
      </ScreenScrollView>
      <ScreenFooter isTransparent>
        <Button
          icon="account-plus-outline"
          label={t('sharing.invite')}
          onPress={() => router.navigate({ pathname: '/sharing/start', params })}
        />
        <Button
          variant="outlined"
          icon="qrcode-scan"
          label={server ? t('sharing.joinWithCode') : t('sharing.joinWithLink')}
          onPress={() => router.navigate('/join')}
        />
      </ScreenFooter>
    </>
  );
}
