// Checks what the app asks for in the projects that `expo prebuild` generated in the directory given as the argument.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

/** docs/devices.md gives the use of each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
  'android.permission.health.READ_HEART_RATE',
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'com.android.vending.BILLING',
];
const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  // A build phase of expo-dev-client removes this one from a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
const EXPECTED_ENTITLEMENTS = [
  'com.apple.developer.healthkit',
  'com.apple.developer.usernotifications.time-sensitive',
];
const LIBRARY_MANIFEST_PATTERN = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';

const appDirectory = process.argv[2] ?? '.';
const appManifest = readFileSync(path.join(appDirectory, 'android/app/src/main/AndroidManifest.xml'), 'utf8');

checkAndroidPermissions();
checkAndroidBackup();
checkIosPermissions();
console.log('Both native projects have the expected permissions, entitlements and backup settings');

/** Merges the manifests as Gradle does, without those of the Maven dependencies, which are not on disk. */
function checkAndroidPermissions(): void {
  const libraryManifests = globSync(LIBRARY_MANIFEST_PATTERN).map((filePath) =>
    readFileSync(filePath, 'utf8'),
  );
  const elements = [appManifest, ...libraryManifests].flatMap(
    (xml) => xml.match(/<uses-permission[^>]+>/g) ?? [],
  );
  const blockedElements = elements.filter((element) => element.includes('tools:node="remove"'));
  const names = getPermissionNames(elements).difference(getPermissionNames(blockedElements));
  assert.deepEqual([...names].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function getPermissionNames(elements: string[]): Set<string | undefined> {
  return new Set(elements.map((element) => /android:name="([^"]+)"/.exec(element)?.[1]));
}

function checkAndroidBackup(): void {
  assert.match(appManifest, /android:allowBackup="false"/);
  assert.match(appManifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
}

function checkIosPermissions(): void {
  const descriptions = Object.entries(readIosPlist('Info.plist')).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(descriptions.map(([key]) => key).sort(), EXPECTED_USAGE_DESCRIPTIONS);
  for (const [key, text] of descriptions)
    assert.doesNotMatch(String(text), /PRODUCT_NAME/, `${key} has a library's default text`);
  assert.deepEqual(Object.keys(readIosPlist('AlphaGalSafety.entitlements')).sort(), EXPECTED_ENTITLEMENTS);
  assert.equal(readIosPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
}

function readIosPlist(fileName: string): Record<string, unknown> {
  return plist.default.parse(readFileSync(path.join(appDirectory, 'ios/AlphaGalSafety', fileName), 'utf8'));
}
