import { getLocales } from 'expo-localization';

export const LANGUAGES = ['ja', 'en'];

/** Returns the first of the device's preferred languages that the app supports. */
export function getDeviceLanguage() {
  const preferredLanguages = getLocales().map((locale) => locale.languageCode);
  return preferredLanguages.find((language) => LANGUAGES.includes(language)) ?? 'en';
}

export function getDeviceRegion() {
  return getLocales()[0].regionCode;
}
