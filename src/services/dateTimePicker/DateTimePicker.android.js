import NativePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState } from 'react';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** Android's own dialog, which is open while this is mounted. */
export default function DateTimePicker({ mode, value, onConfirm, onCancel }) {
  const [initialInstant] = useState(() => parsePickerValue(mode, value));

  // The library reopens the dialog, losing the selection, whenever `onChange` changes identity.
  const handlersRef = useRef(null);
  useEffect(() => {
    handlersRef.current = { onConfirm, onCancel };
  });
  const handleChange = useCallback(
    ({ type }, instant) => {
      if (type === 'set') handlersRef.current.onConfirm(formatPickerValue(mode, instant));
      else handlersRef.current.onCancel();
    },
    [mode],
  );

  return <NativePicker is24Hour mode={mode} value={initialInstant} onChange={handleChange} />;
}
