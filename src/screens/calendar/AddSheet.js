import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import GradientFill from '../../components/GradientFill';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/format';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';

function AddOption({ icon, title, description, isPrimary, onPress }) {
  const { colors } = useTheme();
  const backgroundColor = isPrimary ? colors.primaryTint : colors.surfaceMuted;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      style={[styles.option, { backgroundColor }]}
      onPress={onPress}
    >
      <View style={[commonStyles.centered, styles.tile, { backgroundColor: colors.surface }]}>
        {isPrimary && <GradientFill borderRadius={radii.tile} />}
        <Icon name={icon} size={25} color={isPrimary ? 'onGradient' : 'primary'} />
      </View>
      <View style={commonStyles.fill}>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

export default function AddSheet({ date, onClose }) {
  const { t } = useTranslation();

  function openRoute(href) {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet title={t('calendar.addEvent')} onClose={onClose}>
      <AddOption
        isPrimary
        icon="camera-outline"
        title={t('addSheet.scan')}
        description={t('addSheet.scanDescription')}
        onPress={() => openRoute('/scan')}
      />
      <AddOption
        icon="clipboard-text-outline"
        title={t('addSheet.paste')}
        description={t('addSheet.pasteDescription')}
        onPress={() => openRoute('/scan/paste')}
      />
      <AddOption
        icon="pencil-outline"
        title={t('addSheet.manual')}
        description={t('addSheet.manualDescription', {
          date: formatDate(t, date, 'monthDayWeekday'),
        })}
        onPress={() => openRoute('/events/new')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 14,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  tile: { width: 52, height: 52, borderRadius: radii.tile },
});
