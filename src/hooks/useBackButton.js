import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button with `onBack`, unless that is null. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
