import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { selectRemoteChildren } from '../state/selectors/eventSelectors';
import { addRemoteChild } from '../state/thunks/childThunks';
import Button from './Button';

/** Offers to register each child that this phone knows only from the family's events. */
export default function RemoteChildButtons({ isSmall }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const remoteChildren = useSelector(selectRemoteChildren);
  const [addChild] = useAsyncAction((child) => dispatch(addRemoteChild(child)));
  return remoteChildren.map((child) => (
    <Button
      key={child.name}
      isSmall={isSmall}
      variant="tonal"
      icon="account-multiple-outline"
      label={t('children.addRemote', { name: child.name })}
      style={styles.button}
      onPress={() => addChild(child)}
    />
  ));
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
});
