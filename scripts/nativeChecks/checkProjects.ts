import assert from 'node:assert/strict';
import path from 'node:path';

import { snakeCase } from 'es-toolkit';

import { generateNativeProjects, readTextFile } from './expoCommands';
import { listMatches } from './listMatches';
import { listWidgetDefinitions } from '../../src/widgetLayouts/widgetCatalog';

const APP_GROUP = 'group.app.paydaycat';

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXPECTED_PERMISSIONS = ['INTERNET', 'READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR'];
const EXPECTED_REMOVED_PERMISSIONS = [
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];
const PERMISSION_PATTERN = /<uses-permission [^>]*permission\.(\w+)"(?![^>]*tools:node="remove")/g;
const REMOVED_PERMISSION_PATTERN = /<uses-permission [^>]*permission\.(\w+)"[^>]*tools:node="remove"/g;

/** Generates both native projects, and checks their widgets, permissions and links. */
export function checkProjects(outputDirectory: string): void {
  generateNativeProjects(outputDirectory);
  const iosDirectory = path.join(outputDirectory, 'ios');
  const androidDirectory = path.join(outputDirectory, 'android/app/src');
  checkIosApp(iosDirectory);
  checkIosWidgets(iosDirectory);
  checkAndroidApp(androidDirectory);
  checkAndroidWidgets(androidDirectory);
  console.log('Native projects: widget targets, app group, update period and permissions are as expected');
}

function checkIosApp(directory: string): void {
  const infoPlist = readTextFile(directory, 'PaydayCat/Info.plist');
  const entitlements = readTextFile(directory, 'PaydayCat/PaydayCat.entitlements');

  assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)</g), EXPECTED_USAGE_DESCRIPTIONS);
  assert.match(infoPlist, /<string>paydaycat<\/string>/);
  assert.deepEqual(listMatches(infoPlist, /Pretendard-(\w+)\.otf/g), ['Bold', 'Regular', 'SemiBold']);
  assert.deepEqual(listMatches(entitlements, /<key>(.+)<\/key>/g), ['com.apple.security.application-groups']);
  assert.match(readTextFile(directory, 'PaydayCat/Supporting/ko.lproj/InfoPlist.strings'), /입금냥/);
}

function checkIosWidgets(directory: string): void {
  const project = readTextFile(directory, 'PaydayCat.xcodeproj/project.pbxproj');
  assert.match(project, /productType = "com\.apple\.product-type\.app-extension"/);

  for (const target of ['PaydayCat', 'ExpoWidgetsTarget']) {
    for (const fileName of [`${target}.entitlements`, 'Info.plist']) {
      assert.deepEqual(listMatches(readTextFile(directory, target, fileName), /<string>(group\..+)</g), [
        APP_GROUP,
      ]);
    }
  }
  for (const { name, iosFamilies } of listWidgetDefinitions('ios')) {
    const source = readTextFile(directory, `ExpoWidgetsTarget/${name}.swift`);
    assert.ok(project.includes(`${name}.swift in Sources`), `No target compiles ${name}.swift`);
    assert.deepEqual(listMatches(source, /\.((?:system|accessory)[A-Z]\w+)/g), [...iosFamilies].sort());
  }
}

function checkAndroidApp(directory: string): void {
  const manifest = readTextFile(directory, 'main/AndroidManifest.xml');
  const releaseManifest = readTextFile(directory, 'release/AndroidManifest.xml');

  assert.deepEqual(listMatches(manifest, PERMISSION_PATTERN), EXPECTED_PERMISSIONS);
  assert.deepEqual(listMatches(manifest, REMOVED_PERMISSION_PATTERN), EXPECTED_REMOVED_PERMISSIONS);
  assert.deepEqual(listMatches(releaseManifest, REMOVED_PERMISSION_PATTERN), ['INTERNET']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="paydaycat"/);
  assert.match(readTextFile(directory, 'main/res/values-b+ko/strings.xml'), /입금냥/);
}

function checkAndroidWidgets(directory: string): void {
  const manifest = readTextFile(directory, 'main/AndroidManifest.xml');
  const names = listWidgetDefinitions('android').map((definition) => definition.name);

  assert.deepEqual(listMatches(manifest, /<receiver android:name="\.(\w+)Provider"/g), names.sort());
  for (const name of names) {
    assert.match(
      readTextFile(directory, `main/res/xml/${snakeCase(name)}_info.xml`),
      /updatePeriodMillis="1800000"/,
    );
  }
}
