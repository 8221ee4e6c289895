import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PrivacyNote from '../../components/PrivacyNote';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { useServices } from '../../hooks/useServices';

/** Shown when the permission is denied, or when the camera fails to start. */
export default function CameraUnavailable({ isDenied, onPickPhoto }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Screen>
      <StackHeader isModal title={t('scan.title')} />
      <ScreenScrollView>
        <EmptyState
          illustration="cameraPermission"
          title={t('scan.cameraUnavailable')}
          message={isDenied ? t('scan.cameraDenied') : t('scan.cameraFailed')}
        >
          <PrivacyNote message={t('scan.privacy')} />
        </EmptyState>
      </ScreenScrollView>
      <ScreenFooter isTransparent>
        {isDenied && (
          <Button
            icon="cog-outline"
            label={t('common.openSettings')}
            onPress={() => openSystemSettings()}
          />
        )}
        <Button
          variant={isDenied ? 'outlined' : 'gradient'}
          icon="image-outline"
          label={t('scan.pickPhoto')}
          onPress={onPickPhoto}
        />
      </ScreenFooter>
    </Screen>
  );
}
