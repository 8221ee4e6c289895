import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useTheme } from '../../hooks/useTheme';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** iOS's calendar or time wheels in a sheet, which is open while this is mounted. */
export default function DateTimePicker({ mode, label, value, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [instant, setInstant] = useState(() => parsePickerValue(mode, value));
  return (
    <Sheet title={label} isContentDraggable={false} onClose={onCancel}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={instant}
        locale={i18n.language}
        accentColor={colors.primary}
        style={styles.picker}
        onChange={(_, pickedInstant) => setInstant(pickedInstant)}
      />
      <Button
        variant="solid"
        label={t('common.done')}
        onPress={() => onConfirm(formatPickerValue(mode, instant))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
