import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SUPPLY_COUNT } from '../../constants/limits';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import Dot from '../Dot';
import FieldError from '../FieldError';
import Icon from '../Icon';
import IconButton from '../IconButton';
import RowGroup from '../RowGroup';
import Touchable from '../Touchable';

function SupplyRow({ ref, position, dotColor, error, onRemove, ...inputProps }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => ({
    focusInvalid() {
      inputRef.current.focus();
      playHaptic('error');
    },
  }));
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.marker}>
          <Dot color={dotColor} />
        </View>
        <AppTextInput
          ref={inputRef}
          aria-label={t('editor.supplyLabel', { position })}
          placeholder={t('editor.supplyPlaceholder')}
          style={commonStyles.fill}
          {...inputProps}
        />
        <IconButton
          isPlain
          icon="minus-circle-outline"
          color="outline"
          label={t('editor.removeSupply', { position })}
          targetStyle={styles.removeButton}
          onPress={onRemove}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

export default function SupplyFields({ rows, color, getError, registerField, onChange }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { getChildColors } = useTheme();
  const [addedRowId, setAddedRowId] = useState(null);
  const canAddRow = rows.length < MAX_SUPPLY_COUNT;

  function addRow() {
    const id = createId();
    setAddedRowId(id);
    onChange([...rows, { id, label: '' }]);
  }

  return (
    <View>
      <RowGroup>
        {rows.map((row, index) => {
          const addsRowOnSubmit = canAddRow && index === rows.length - 1 && row.label !== '';
          return (
            <SupplyRow
              key={row.id}
              ref={registerField(row.id)}
              position={index + 1}
              dotColor={getChildColors(color).base}
              value={row.label}
              error={getError(row.id)}
              autoFocus={row.id === addedRowId}
              submitBehavior={addsRowOnSubmit ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={addsRowOnSubmit ? addRow : undefined}
              onChangeText={(label) =>
                onChange(rows.map((other) => (other === row ? { ...row, label } : other)))
              }
              onRemove={() => onChange(rows.filter((other) => other !== row))}
            />
          );
        })}
        {canAddRow ? (
          <Touchable aria-label={t('editor.addSupply')} style={styles.row} onPress={addRow}>
            <Icon name="plus-circle" color="primary" />
            <AppText variant="strong" color="primary">
              {t('editor.addSupply')}
            </AppText>
          </Touchable>
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.limit}>
            {t('validation.tooManySupplies', { supplyCount: MAX_SUPPLY_COUNT })}
          </AppText>
        )}
      </RowGroup>
      <FieldError message={getError('supplies')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 46 },
  marker: { width: 22, alignItems: 'center' },
  removeButton: { alignItems: 'center', marginRight: -10 },
  limit: { paddingVertical: spacing.md },
});
