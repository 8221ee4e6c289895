const { withBaseMod, withPlugins } = require('expo/config-plugins');
const { en: englishTexts } = require('../locales/native/widgets.json');
const widgetNames = require('../src/widgets/widgetNames.json');
const { withAndroidWidgetResources, withIosWidgetStrings } = require('./widgetLocalization');

// Android's shortest period. It has no midnight trigger, so this is what moves the date on.
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const IOS_WIDGETS = [
  {
    name: widgetNames.iosHomeScreen,
    displayName: englishTexts.homeScreenName,
    description: englishTexts.homeScreenDescription,
    supportedFamilies: ['systemSmall', 'systemMedium'],
    // The layout paints its own background, which must reach the edges.
    contentMarginsDisabled: true,
  },
  {
    name: widgetNames.iosLockScreen,
    displayName: englishTexts.lockScreenName,
    description: englishTexts.lockScreenDescription,
    supportedFamilies: ['accessoryRectangular', 'accessoryCircular', 'accessoryInline'],
    contentMarginsDisabled: true,
  },
];

const ANDROID_WIDGET = {
  name: widgetNames.android,
  label: '@string/widget_name',
  description: '@string/widget_description',
  previewImage: './assets/widgets/preview-en.png',
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
};

/** expo-widgets and expo-notifications both add this entitlement, but the app receives no push. */
function withoutPushEntitlement(config) {
  return withBaseMod(config, {
    platform: 'ios',
    mod: 'entitlements',
    // An ordinary mod runs before those of the plugins listed earlier; this one runs after them.
    async action({ modRequest: { nextMod, ...modRequest }, ...modConfig }) {
      const result = await nextMod({ ...modConfig, modRequest });
      delete result.modResults['aps-environment'];
      return result;
    },
  });
}

/** Adds the iOS widget extension and the Android widget. Prebuild must run with `--clean`. */
module.exports = function withWidgets(config, { applicationId }) {
  return withPlugins(config, [
    // Mods run in reverse order, so this one finds the target that expo-widgets creates.
    withIosWidgetStrings,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${applicationId}.widgets`,
        groupIdentifier: `group.${applicationId}`,
        widgets: IOS_WIDGETS,
      },
    ],
    ['react-native-android-widget', { widgets: [ANDROID_WIDGET] }],
    withAndroidWidgetResources,
    withoutPushEntitlement,
  ]);
};
