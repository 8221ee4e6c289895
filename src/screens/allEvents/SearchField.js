import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppTextInput from '../../components/AppTextInput';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import { radii, spacing } from '../../styles/theme';

export default function SearchField({ placeholder, value, onChangeText }) {
  const { t } = useTranslation();
  const { colors, raisedSurface } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        commonStyles.row,
        styles.field,
        raisedSurface,
        { borderColor: isFocused ? colors.primary : 'transparent' },
      ]}
    >
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        autoCapitalize="none"
        returnKeyType="search"
        style={commonStyles.fill}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton
          isPlain
          icon="close-circle"
          iconSize={20}
          color="outline"
          label={t('allEvents.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.xs, paddingLeft: 14, borderWidth: 2, borderRadius: radii.pill },
});
