import { Asset } from 'expo-asset';

const PHOTOS = {
  gradeJune: { ja: require('./photos/gradeJune-ja.jpg'), en: require('./photos/gradeJune-en.jpg') },
  gradeMay: { ja: require('./photos/gradeMay-ja.jpg'), en: require('./photos/gradeMay-en.jpg') },
  health: { ja: require('./photos/health-ja.jpg'), en: require('./photos/health-en.jpg') },
  nursery: { ja: require('./photos/nursery-ja.jpg'), en: require('./photos/nursery-en.jpg') },
};

/** Resolves with the local URI of a sample newsletter's photo. */
export async function loadSamplePhoto(name, language) {
  const asset = await Asset.fromModule(PHOTOS[name][language]).downloadAsync();
  return asset.localUri;
}
