import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import AppDialog from '../../src/components/AppDialog';
import { useTheme } from '../../src/hooks/useTheme';

/** Stands in for the phone's date and time pickers, with the browser's own input. */
export default function BrowserDateTimePicker({ mode, label, value, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);
  const style = {
    padding: 14,
    border: 'none',
    borderRadius: 14,
    font: '18px Nunito_700Bold',
    color: colors.text,
    background: colors.surfaceMuted,
    colorScheme: isDark ? 'dark' : 'light',
  };

  function confirm() {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <AppDialog
      visible
      title={label}
      confirmLabel={t('common.done')}
      onCancel={onCancel}
      onConfirm={confirm}
    >
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={label}
        defaultValue={value}
        max={mode === 'date' ? '2100-12-31' : undefined}
        style={style}
      />
    </AppDialog>
  );
}
