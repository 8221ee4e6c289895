import { router } from 'expo-router';

/** Goes back, or to Calendar when a link opened the current screen with no history. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
