import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google requires the application id as the scheme, followed by a single slash. */
export function getRedirectUri() {
  const { ios, android } = Constants.expoConfig;
  return `${Platform.select({ ios: ios.bundleIdentifier, android: android.package })}:/oauthredirect`;
}
