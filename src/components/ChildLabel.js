import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import AppText from './AppText';
import Dot from './Dot';

/** A child's name in their color; `child` may be null. */
export default function ChildLabel({ child, showsDot = true }) {
  const { t } = useTranslation();
  const childColors = useTheme().getChildColors(child?.color);
  return (
    <View style={styles.label}>
      {showsDot && <Dot color={childColors.base} />}
      <AppText
        variant="label"
        color={childColors.text}
        numberOfLines={1}
        style={commonStyles.shrink}
      >
        {child?.name ?? t('common.noChild')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
});
