// Translates the names, descriptions and preview that the systems' widget pickers show.
const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  XML,
} = require('expo/config-plugins');
const textsByLanguage = require('../locales/native/widgets.json');
const widgetNames = require('../src/widgets/widgetNames.json');

const IOS_TARGET_NAME = 'ExpoWidgetsTarget';

function writeFile(filePath, content) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

/** SwiftUI looks up each English text of the generated widgets as a key. */
function formatStringsFile(texts) {
  return Object.entries(textsByLanguage.en)
    .map(
      ([key, englishText]) => `${JSON.stringify(englishText)} = ${JSON.stringify(texts[key])};\n`,
    )
    .join('');
}

function withIosWidgetStrings(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET_NAME);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);

    for (const [language, texts] of Object.entries(textsByLanguage)) {
      const groupName = `WidgetStrings/${language}.lproj`;
      const filepath = `${groupName}/Localizable.strings`;
      writeFile(
        path.join(modConfig.modRequest.platformProjectRoot, filepath),
        formatStringsFile(texts),
      );
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName,
        project,
        targetUuid,
        isBuildFile: true,
      });
    }
    return modConfig;
  });
}

async function writeAndroidResources(modConfig) {
  const { platformProjectRoot, projectRoot } = modConfig.modRequest;
  const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');

  for (const [language, texts] of Object.entries(textsByLanguage)) {
    const qualifier = language === 'en' ? '' : `-${language}`;
    const string = [
      { name: 'widget_name', value: texts.homeScreenName },
      { name: 'widget_description', value: texts.homeScreenDescription },
    ].map(AndroidConfig.Resources.buildResourceItem);
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, `values${qualifier}`, 'widget_strings.xml'),
      xml: { resources: { string } },
    });

    // react-native-android-widget copies the default preview, under this name.
    if (!qualifier) continue;
    const previewName = `${widgetNames.android.toLowerCase()}_preview.png`;
    writeFile(
      path.join(resourceDirectory, `drawable${qualifier}`, previewName),
      fs.readFileSync(path.join(projectRoot, `assets/widgets/preview-${language}.png`)),
    );
  }
  return modConfig;
}

function withAndroidWidgetResources(config) {
  return withDangerousMod(config, ['android', writeAndroidResources]);
}

module.exports = { withAndroidWidgetResources, withIosWidgetStrings };
