import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { toggleSupply } from '../state/thunks/supplyThunks';
import AppText from './AppText';
import CheckMark from './CheckMark';
import Touchable from './Touchable';

/** A supply that toggles when tapped anywhere. */
export default function SupplyCheckbox({ supply, markColor, checkedTextColor, ...touchableProps }) {
  const dispatch = useDispatch();
  const { id, eventId, label, checked } = supply;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => dispatch(toggleSupply(eventId, id))}
      {...touchableProps}
    >
      <CheckMark isChecked={checked} color={markColor} />
      <AppText
        variant={checked ? 'body' : 'strong'}
        color={checked ? checkedTextColor : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, lineHeight: 22 },
});
