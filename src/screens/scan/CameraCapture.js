import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import DarkScreen from '../../components/photo/DarkScreen';
import PrivacyNote from '../../components/PrivacyNote';
import Touchable from '../../components/Touchable';
import { DARK_COLORS } from '../../constants/colors';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import CameraControls from './CameraControls';
import FramingGuide from './FramingGuide';
import ReadingOverlay from './ReadingOverlay';

const FLASH_ANIMATION = { animationName: { from: { opacity: 0.8 } }, animationDuration: 100 };

/** `scan` is the result of `usePhotoScan`. The preview keeps running beneath a reading. */
export default function CameraCapture({ scan, showsPreview, onCameraError }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [captureCount, setCaptureCount] = useState(0);
  const { readingUri } = scan;

  function capturePhoto() {
    playHaptic('medium');
    setCaptureCount(captureCount + 1);
    scan.takePhoto(cameraRef.current);
  }

  return (
    <DarkScreen title={t('scan.title')}>
      <View style={styles.viewfinder}>
        {showsPreview && (
          <CameraView
            ref={cameraRef}
            facing="back"
            animateShutter={false}
            enableTorch={isTorchOn && !readingUri}
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setIsReady(true)}
            onMountError={onCameraError}
          />
        )}
        {readingUri ? <ReadingOverlay uri={readingUri} /> : <FramingGuide />}
        {captureCount > 0 && (
          <Animated.View key={captureCount} style={[styles.flash, FLASH_ANIMATION]} />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}>
        <PrivacyNote message={t('scan.privacy')} color={DARK_COLORS.text} />
        <View style={[commonStyles.centered, styles.controls]}>
          {readingUri ? (
            <Touchable
              aria-label={t('common.cancel')}
              style={[commonStyles.centered, styles.cancelButton]}
              onPress={scan.cancelReading}
            >
              <AppText variant="button" color={DARK_COLORS.text}>
                {t('common.cancel')}
              </AppText>
            </Touchable>
          ) : (
            <CameraControls
              isReady={showsPreview && isReady}
              isTorchOn={isTorchOn}
              onPickPhoto={scan.pickPhoto}
              onCapture={capturePhoto}
              onToggleTorch={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', marginTop: spacing.xs },
  flash: {
    ...StyleSheet.absoluteFillObject,
    opacity: 0,
    backgroundColor: DARK_COLORS.onGradient,
    pointerEvents: 'none',
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  controls: { minHeight: 116 },
  cancelButton: {
    minWidth: 170,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: DARK_COLORS.divider,
  },
});
