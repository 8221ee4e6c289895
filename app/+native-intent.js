import { getRedirectUri } from '../src/services/google/redirectUri';

/** On Android the router also receives Google's sign-in redirect, which is not a screen. */
export function redirectSystemPath({ path }) {
  return path.startsWith(getRedirectUri()) ? null : path;
}
