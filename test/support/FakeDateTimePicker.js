import { TextInput } from 'react-native';

/** A test picks a value with `fireEvent.changeText` on the input labelled "date picker" or "time picker". */
export default function FakeDateTimePicker({ mode, value, onConfirm }) {
  return <TextInput aria-label={`${mode} picker`} value={value} onChangeText={onConfirm} />;
}
