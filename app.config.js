const { version } = require('./package.json');
const englishTexts = require('./locales/native/en.json');

const APPLICATION_ID = 'app.motta.calendar';
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#A23586';

const serverUrl = process.env.MOTTA_SERVER_URL;
if (serverUrl && !serverUrl.startsWith('https://')) {
  throw new Error(`MOTTA_SERVER_URL=${serverUrl} must start with https://`);
}

const { NSCameraUsageDescription, NSPhotoLibraryUsageDescription } = englishTexts.ios;

module.exports = {
  name: 'Motta',
  slug: 'motta',
  version,
  // Google's sign-in redirects to the application id.
  scheme: ['motta', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app-icon.png',
  locales: { en: './locales/native/en.json', ja: './locales/native/ja.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.MOTTA_APPLE_TEAM_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without these, Android may deliver a reminder an hour late.
    permissions: ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'],
  },
  extra: {
    serverUrl,
    removeAdsProductId: 'remove_ads',
    googleClientIds: {
      ios: process.env.MOTTA_GOOGLE_IOS_CLIENT_ID,
      android: process.env.MOTTA_GOOGLE_ANDROID_CLIENT_ID,
    },
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    // ML Kit needs iOS 15.5, and the widget extension 16.2.
    ['expo-build-properties', { ios: { deploymentTarget: '16.2' } }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 140,
        backgroundColor: '#FBE7F3',
        dark: { backgroundColor: '#2E1829' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: NSCameraUsageDescription,
        photosPermission: NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: BRAND_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/withBackupRules',
    ['./plugins/withICloudSharing', { containerIdentifier: `iCloud.${APPLICATION_ID}` }],
    ['./plugins/withWidgets', { applicationId: APPLICATION_ID }],
  ],
};
