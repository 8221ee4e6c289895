// Checks the output of `expo prebuild`.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
];
// The local network description belongs to the development client, which a release build removes.
const IOS_PERMISSIONS = ['Camera', 'LocalNetwork', 'PhotoLibrary'];

const EXPECTED_CONTENTS = [
  ['ios/Motta.xcodeproj/project.pbxproj', 'ExpoWidgetsTarget'],
  ['ios/ExpoWidgetsTarget/HomeScreenWidget.swift', 'systemMedium'],
  ['ios/ExpoWidgetsTarget/LockScreenWidget.swift', 'accessoryRectangular'],
  ['ios/Motta/AppDelegate.swift', 'userDidAcceptCloudKitShareWith'],
  ['ios/Motta/Motta.entitlements', 'CloudKit'],
  ['ios/Motta/Supporting/ja.lproj/InfoPlist.strings', 'もった？'],
  [`${ANDROID_MAIN}/AndroidManifest.xml`, '.widget.Upcoming'],
  [`${ANDROID_MAIN}/AndroidManifest.xml`, 'android:dataExtractionRules'],
  [`${ANDROID_MAIN}/res/xml/widgetprovider_upcoming.xml`, 'appwidget-provider'],
  [`${ANDROID_MAIN}/res/values-b+ja/strings.xml`, 'もった？'],
];

function findInFile(filePath, pattern) {
  return Array.from(readFileSync(filePath, 'utf8').matchAll(pattern), (match) => match[1]).sort();
}

for (const [filePath, text] of EXPECTED_CONTENTS) {
  assert.ok(readFileSync(filePath, 'utf8').includes(text), `${filePath} lacks "${text}"`);
}
assert.deepEqual(
  findInFile(
    `${ANDROID_MAIN}/AndroidManifest.xml`,
    /<uses-permission android:name="[\w.]*\.(\w+)"(?! tools:node="remove")/g,
  ),
  ANDROID_PERMISSIONS,
);
assert.deepEqual(
  findInFile('ios/Motta/Info.plist', /<key>NS(\w+)UsageDescription</g),
  IOS_PERMISSIONS,
);
console.log('The native projects hold both widget targets and only the expected permissions.');
