import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppDialog from '../../components/AppDialog';
import CameraUnavailable from './CameraUnavailable';
import CameraCapture from './CameraCapture';
import { useCameraPermission } from './useCameraPermission';
import { usePhotoScan } from './usePhotoScan';

export default function ScanScreen() {
  const { t } = useTranslation();
  const isCameraAllowed = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const scan = usePhotoScan();
  const isCameraUnavailable = isCameraAllowed === false || hasCameraFailed;

  return (
    <>
      {isCameraUnavailable && !scan.readingUri ? (
        <CameraUnavailable isDenied={!isCameraAllowed} onPickPhoto={scan.pickPhoto} />
      ) : (
        <CameraCapture
          scan={scan}
          showsPreview={Boolean(isCameraAllowed) && !hasCameraFailed}
          onCameraError={() => setHasCameraFailed(true)}
        />
      )}
      {scan.failure && (
        <AppDialog
          visible
          icon="image-search-outline"
          title={t(`scan.failures.${scan.failure}.title`)}
          message={t(`scan.failures.${scan.failure}.message`)}
          cancelLabel={isCameraUnavailable ? t('common.close') : t('scan.retake')}
          onCancel={scan.dismissFailure}
        />
      )}
    </>
  );
}
