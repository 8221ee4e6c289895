import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../components/Chip';
import { useTheme } from '../../hooks/useTheme';
import { selectFilterChildId } from '../../state/selectors/calendarSelectors';
import { selectChildren } from '../../state/selectors/childSelectors';
import { childFilterSelected } from '../../state/slices/calendarSlice';
import { spacing } from '../../styles/theme';

export default function ChildFilter() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { getChildColors } = useTheme();
  const children = useSelector(selectChildren);
  const filterChildId = useSelector(selectFilterChildId);

  if (children.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('calendar.everyone')}
        isSelected={filterChildId === null}
        onPress={() => dispatch(childFilterSelected(null))}
      />
      {children.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          childColors={getChildColors(color)}
          isSelected={id === filterChildId}
          onPress={() => dispatch(childFilterSelected(id))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
