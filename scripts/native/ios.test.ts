import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import xcode from 'xcode';

const APP_DIRECTORY = 'ios/Itacate';
const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const readText = filePath => readFileSync(filePath, 'utf8');
const readPlist = name => plist.default.parse(readText(`${APP_DIRECTORY}/${name}`));

const info = readPlist('Info.plist');
const project = xcode.project('ios/Itacate.xcodeproj/project.pbxproj').parseSync();

test('uses the bundle identifier mx.itacate.app', () => {
  for (const configuration of ['Debug', 'Release']) {
    const identifier = project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', configuration);

    assert.equal(identifier, '"mx.itacate.app"');
  }
});

test('the project defines every object that it refers to', () => {
  const definedIds = Object.values(project.hash.project.objects).flatMap(Object.keys);
  const referencedIds = readText(project.filepath).match(/\b[0-9A-F]{24}\b/g);

  assert.deepEqual([...new Set(referencedIds).difference(new Set(definedIds))], []);
});

test('declares only the purposes that features use', () => {
  assert.deepEqual(
    Object.keys(info).filter(key => key.includes('UsageDescription')),
    PURPOSE_KEYS,
  );
});

for (const language of ['es', 'en']) {
  test(`translates every purpose string to ${language}`, () => {
    const strings = readText(`${APP_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`);
    const keys = [...strings.matchAll(/^"(\w+)" = ".+";$/gm)].map(([, key]) => key);

    assert.deepEqual(keys, PURPOSE_KEYS);
  });
}

test('opens itacate:// links', () => {
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['itacate']);
});

test('commits no exception to App Transport Security', () => {
  assert.equal(info.NSAppTransportSecurity, undefined);
});

test('is entitled to push notifications and Sign in with Apple', () => {
  assert.deepEqual(Object.keys(readPlist('Itacate.entitlements')), [
    'aps-environment',
    'com.apple.developer.applesignin',
  ]);
});

test("the privacy manifest declares React Native's API reasons and no tracking", () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(
    type => type.NSPrivacyAccessedAPITypeReasons,
  );

  assert.deepEqual([...new Set(['C617.1', '35F9.1', 'CA92.1']).difference(new Set(reasons))], []);
  assert.equal(manifest.NSPrivacyTracking, false);
});

test('bundles the privacy manifest, translations, images and launch screen', () => {
  const resources = project.pbxResourcesBuildPhaseObj().files.map(file => file.comment);

  for (const name of [
    'Images.xcassets',
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
    'SplashScreen.storyboard',
  ]) {
    assert.ok(resources.includes(`${name} in Resources`), `${name} is not a resource`);
  }
});

test('every image of the asset catalog exists', () => {
  const imagePaths = globSync(`${APP_DIRECTORY}/Images.xcassets/*/Contents.json`).flatMap(file =>
    (JSON.parse(readText(file)).images ?? []).map(image =>
      path.join(path.dirname(file), image.filename),
    ),
  );

  assert.equal(imagePaths.length, 3);
  assert.deepEqual(imagePaths.filter(existsSync), imagePaths);
});

test('the app icon has no alpha channel, which the App Store rejects', () => {
  const icon = readFileSync(`${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/AppIcon.png`);

  assert.equal(icon[PNG_COLOR_TYPE_OFFSET], PNG_COLOR_TYPE_RGB);
});

test('only debug builds load the development entry', () => {
  assert.match(
    readText(`${APP_DIRECTORY}/AppDelegate.swift`),
    /#if DEBUG\n.*forBundleRoot: "dev\/phone"\)\n#else\n.*"main", withExtension: "jsbundle"/,
  );
});

test('starts Firebase only when its file is bundled', () => {
  assert.match(
    readText(`${APP_DIRECTORY}/AppDelegate.swift`),
    /"GoogleService-Info".* != nil \{\s+FirebaseApp\.configure\(\)/,
  );
});

test('checks the configuration in a release build', () => {
  const phaseNames = project.getFirstTarget().firstTarget.buildPhases.map(phase => phase.comment);

  assert.ok(phaseNames.includes('Apply app configuration'));
  assert.match(readText('ios/apply-configuration.sh'), /check-release-configuration\.ts ios/);
});

test('resolves Google Sign-In with the same package manager as Firebase', () => {
  const podfile = readText('ios/Podfile');

  assert.match(podfile, /^\$RNGoogleSigninDependencyManager = 'spm'\n\ntarget /m);
  assert.doesNotMatch(podfile, /RNFirebaseDisableSPM/);
});

test('the root view controller applies the status bar style that JavaScript sets', () => {
  assert.equal(info.UIViewControllerBasedStatusBarAppearance, true);
  assert.match(
    readText(`${APP_DIRECTORY}/AppDelegate.swift`),
    /override var childForStatusBarStyle: UIViewController\? \{ nil \}/,
  );
});
