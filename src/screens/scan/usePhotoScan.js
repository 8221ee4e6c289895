import { launchImageLibraryAsync } from 'expo-image-picker';
import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { InputTooLargeError } from '../../extraction';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { UnreadablePhotoError } from '../../services/photos/UnreadablePhotoError';
import { readingStopped, selectReading } from '../../state/slices/scanSlice';
import { reportError } from '../../state/thunks/reportError';
import { scanPhoto } from '../../state/thunks/scanThunks';
import { playHaptic } from '../../utils/haptics';

/** Takes or picks a photo, reads it and opens Review. `failure` is `unreadable` or `tooLarge`. */
export function usePhotoScan() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const reading = useSelector(selectReading);
  const [failure, setFailure] = useState(null);

  const cancelReading = useCallback(() => {
    dispatch(readingStopped());
  }, [dispatch]);
  useFocusEffect(useCallback(() => cancelReading, [cancelReading]));
  useBackButton(reading && cancelReading);

  async function readAndReview(uri) {
    const completion = dispatch(scanPhoto(uri));
    // The screen was closed while the camera was still writing the file.
    if (!navigation.isFocused()) cancelReading();
    try {
      if (!(await completion)) return;
      playHaptic('success');
      router.replace('/scan/review');
    } catch (error) {
      playHaptic('error');
      if (error instanceof UnreadablePhotoError) setFailure('unreadable');
      else if (error instanceof InputTooLargeError) setFailure('tooLarge');
      else dispatch(reportError(error, t('scan.readFailed')));
    }
  }

  // The reading is not awaited, so that a new photo can be taken right after a cancel.
  const [acquirePhoto] = useAsyncAction(
    async (getImage) => {
      const image = await getImage();
      if (image) readAndReview(image.uri);
    },
    { errorMessage: t('scan.photoFailed') },
  );

  return {
    readingUri: reading?.uri ?? null,
    failure,
    cancelReading,
    dismissFailure: () => setFailure(null),
    takePhoto: (camera) => acquirePhoto(() => camera.takePictureAsync({ shutterSound: false })),
    pickPhoto: () =>
      acquirePhoto(
        async () => (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0],
      ),
  };
}
