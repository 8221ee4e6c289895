import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import GradientFill from '../../components/GradientFill';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { DARK_COLORS } from '../../constants/colors';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles/theme';

function SideButton({ icon, label, isOn, ...touchableProps }) {
  const { text, divider, background } = DARK_COLORS;
  return (
    <Touchable
      aria-label={label}
      targetStyle={commonStyles.fill}
      style={styles.sideButton}
      {...touchableProps}
    >
      <View
        style={[commonStyles.centered, styles.circle, { backgroundColor: isOn ? text : divider }]}
      >
        <Icon name={icon} size={24} color={isOn ? background : text} />
      </View>
      <AppText
        isCentered
        variant="micro"
        color={text}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export default function CameraControls({
  isReady,
  isTorchOn,
  onPickPhoto,
  onCapture,
  onToggleTorch,
}) {
  const { t } = useTranslation();
  return (
    <View style={[commonStyles.row, styles.controls]}>
      <SideButton icon="image-outline" label={t('scan.pickPhoto')} onPress={onPickPhoto} />
      <Touchable
        aria-label={t('scan.takePhoto')}
        disabled={!isReady}
        style={[styles.shutter, !isReady && styles.disabled]}
        onPress={onCapture}
      >
        <View style={commonStyles.fill}>
          <GradientFill />
        </View>
      </Touchable>
      <SideButton
        role="switch"
        aria-checked={isTorchOn}
        icon="flashlight"
        label={t('scan.torch')}
        isOn={isTorchOn}
        onPress={onToggleTorch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: 340 },
  sideButton: { alignItems: 'center', gap: 6, paddingTop: spacing.xl },
  circle: { width: 48, height: 48, borderRadius: radii.pill },
  shutter: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: DARK_COLORS.onGradient,
  },
  disabled: { opacity: 0.4 },
});
