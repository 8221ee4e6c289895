import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import Chip from './Chip';

/** Picks one of `options` (children), or none. `children` follow the chips. */
export default function ChildPicker({ options, selectedId, onSelect, children }) {
  const { t } = useTranslation();
  const { getChildColors } = useTheme();
  const noChild = { id: null, name: t('common.noChild'), color: null };
  return (
    <View role="radiogroup" style={commonStyles.wrappingRow}>
      {[...options, noChild].map(({ id, name, color }) => (
        <Chip
          key={id ?? 'none'}
          label={name}
          childColors={getChildColors(color)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {children}
    </View>
  );
}
