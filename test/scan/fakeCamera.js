import { createPermissionHook } from 'expo-modules-core';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

// Stands in for expo-camera.

export const camera = { isAllowed: true, canStart: true, takePictureAsync: jest.fn() };

const getPermission = async () => ({ granted: camera.isAllowed });

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: getPermission,
});

export function CameraView({ ref, enableTorch, onCameraReady, onMountError }) {
  useImperativeHandle(ref, () => camera);
  useEffect(() => {
    if (camera.canStart) onCameraReady();
    else onMountError({ message: 'The camera is in use' });
  }, [onCameraReady, onMountError]);
  return <View testID="camera" enableTorch={enableTorch} />;
}
