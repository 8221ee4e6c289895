import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ChildFields from '../../components/childForm/ChildFields';
import { useChildForm } from '../../components/childForm/useChildForm';
import DiscardDialog from '../../components/DiscardDialog';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTheme } from '../../hooks/useTheme';
import { selectChild } from '../../state/selectors/childSelectors';
import { commonStyles } from '../../styles/commonStyles';
import { goBack } from '../../utils/navigation';
import NotFoundScreen from '../notFound/NotFoundScreen';
import DeleteChildDialog from './DeleteChildDialog';

function ChildEditor({ child }) {
  const { t } = useTranslation();
  const { colors, getChildColors } = useTheme();
  const form = useChildForm({ child, onSaved: close });
  const { allowLeave, dialogProps } = useLeaveGuard(form.hasChanges);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const childColors = getChildColors(form.color);

  function close() {
    allowLeave();
    goBack();
  }

  return (
    <Screen tintColor={childColors.tint}>
      <StackHeader isModal title={child ? t('childEditor.editTitle') : t('children.add')} />
      <ScreenScrollView>
        <View style={commonStyles.centered}>
          <Avatar name={form.name} colors={{ ...childColors, tint: colors.surface }} size={104} />
        </View>
        <ChildFields form={form} />
        {child && (
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('childEditor.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.save')} isBusy={form.isSaving} onPress={form.submit} />
      </ScreenFooter>
      <DiscardDialog {...dialogProps} />
      {isConfirmingDelete && (
        <DeleteChildDialog
          child={child}
          otherChildren={form.otherChildren}
          onCancel={() => setIsConfirmingDelete(false)}
          onDeleted={close}
        />
      )}
    </Screen>
  );
}

/** Edits the child in the route's `id`, or adds one. */
export default function ChildEditorScreen() {
  const { id } = useLocalSearchParams();
  const store = useStore();
  // Read once, so that the screen stays intact while it closes after a deletion.
  const [child] = useState(() => selectChild(store.getState(), id));
  return id && !child ? <NotFoundScreen /> : <ChildEditor child={child} />;
}
