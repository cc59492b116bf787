// Checks the Xcode project that `expo prebuild` generated in the app directory given as the argument.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

const iosDirectory = path.join(process.argv[2] ?? '.', 'ios');
const project = XcodeProject.open(path.join(iosDirectory, 'AlphaGalSafety.xcodeproj/project.pbxproj'));
const phoneTarget = getTarget('AlphaGalSafety');
const watchTarget = getTarget('AlphaGalWatch');

checkEmbedding();
checkLinkedCore();
for (const target of [phoneTarget, watchTarget]) {
  assertPlistKeys(target, 'CODE_SIGN_ENTITLEMENTS', ['com.apple.developer.healthkit']);
  assertPlistKeys(target, 'INFOPLIST_FILE', [
    'NSHealthShareUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
}
assertPlistKeys(watchTarget, 'INFOPLIST_FILE', ['WKApplication', 'WKRunsIndependentlyOfCompanionApp']);
console.log('The watch target is embedded, links WatchCore, and has its entitlements and Info.plist keys');

function checkEmbedding(): void {
  const isEmbedded = phoneTarget.props.buildPhases.some(
    (phase) =>
      PBXCopyFilesBuildPhase.is(phase) &&
      phase.props.dstPath === '$(CONTENTS_FOLDER_PATH)/Watch' &&
      phase.props.files.some((file) => file.props.fileRef === watchTarget.props.productReference),
  );
  assert(isEmbedded, 'The phone target has no build phase that embeds the watch app');
  assert.equal(
    getBuildSetting(watchTarget, 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier'),
    getBuildSetting(phoneTarget, 'PRODUCT_BUNDLE_IDENTIFIER'),
  );
}

function checkLinkedCore(): void {
  const product = watchTarget
    .getFrameworksBuildPhase()
    .props.files.map((file) => file.props.productRef)
    .find((productRef) => productRef?.props.productName === 'WatchCore');
  const reference = product?.props.package?.props;
  assert(reference && 'relativePath' in reference, 'The watch target links no local product WatchCore');
  const manifestPath = path.join(iosDirectory, reference.relativePath, 'Package.swift');
  assert(existsSync(manifestPath), `${manifestPath} does not exist`);
}

/** Asserts that each key is true or non-empty text in the file that the build setting names. */
function assertPlistKeys(target: PBXNativeTarget, settingName: string, keys: string[]): void {
  const filePath = path.join(iosDirectory, getBuildSetting(target, settingName));
  const values = plist.default.parse(readFileSync(filePath, 'utf8')) as Record<string, unknown>;
  for (const key of keys) assert(values[key], `${filePath} does not set ${key}`);
}

function getTarget(name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert(target && PBXNativeTarget.is(target), `The project has no target named ${name}`);
  return target;
}

function getBuildSetting(target: PBXNativeTarget, name: string): string {
  const value = new Map(Object.entries(target.getDefaultConfiguration().props.buildSettings)).get(name);
  assert(typeof value === 'string', `${target.props.name} has no build setting ${name}`);
  return value;
}
