import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '../styles/theme';
import { goBack } from '../utils/navigation';
import AppText from './AppText';
import IconButton from './IconButton';

/** The header of a stacked screen. `children` are its trailing buttons. */
export default function StackHeader({ title, isModal, onBack = goBack, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        iconSize={isModal ? 22 : 26}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={() => onBack()}
      />
      <View style={styles.title}>
        {title ? (
          <AppText
            isCentered
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 14 },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_TARGET,
  },
});
