import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera. Returns null until the user has answered, then whether it is allowed. */
export function useCameraPermission() {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  // The user may come back from the system settings with a new answer.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return permission && permission.granted;
}
