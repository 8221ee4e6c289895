import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back any navigation away from the screen while `hasUnsavedChanges` is true. Spread
 * `dialogProps` on a DiscardDialog, and call `allowLeave` before leaving after a save.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
    dialogProps: {
      visible: blockedAction !== null,
      onCancel: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
    },
  };
}
