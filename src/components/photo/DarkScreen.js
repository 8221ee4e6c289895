import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DARK_COLORS } from '../../constants/colors';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET } from '../../styles/theme';
import { goBack } from '../../utils/navigation';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Screen from '../Screen';

/** The screen around the camera or a photo, which is dark in both themes. */
export default function DarkScreen({ title, children }) {
  const { t } = useTranslation();
  return (
    <Screen tintColor={DARK_COLORS.background} backgroundColor={DARK_COLORS.background}>
      <StatusBar style="light" />
      <View style={[commonStyles.row, styles.header]}>
        <IconButton
          isPlain
          icon="close"
          color={DARK_COLORS.text}
          label={t('common.close')}
          style={styles.closeButton}
          onPress={goBack}
        />
        <AppText
          isCentered
          role="heading"
          variant="headline"
          color={DARK_COLORS.text}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: 14 },
  closeButton: { backgroundColor: DARK_COLORS.divider },
  title: { flex: 1, marginRight: MIN_TOUCH_TARGET + 8 },
});
