import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { parseStringPromise } from 'xml2js';

const MAIN_DIRECTORY = 'android/app/src/main';

const readText = path => readFileSync(path, 'utf8');
const getName = element => element.$['android:name'];

const { manifest } = await parseStringPromise(readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`));
const [application] = manifest.application;
const [activity] = application.activity;
const buildScript = readText('android/app/build.gradle');

function getPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(element => (element.$['tools:node'] === 'remove') === isRemoved)
    .map(element => getName(element).replace('android.permission.', ''));
}

test('uses the application ID mx.itacate.app', () => {
  assert.match(buildScript, /applicationId "mx\.itacate\.app"/);
});

test('requests only the permissions that features use', () => {
  assert.deepEqual(getPermissions({ isRemoved: false }), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test('removes the storage and biometric permissions that libraries add', () => {
  assert.deepEqual(getPermissions({ isRemoved: true }), [
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

test('opens itacate:// links in the running activity', () => {
  const schemes = activity['intent-filter']
    .flatMap(filter => filter.data ?? [])
    .map(data => data.$['android:scheme']);

  assert.deepEqual(schemes, ['itacate']);
  assert.equal(activity.$['android:launchMode'], 'singleTask');
});

test('leaves cleartext traffic to the build type', () => {
  assert.equal(application.$['android:usesCleartextTraffic'], '${usesCleartextTraffic}');
});

test('excludes the encrypted storage from backups', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('draws edge to edge and resizes for the keyboard', () => {
  assert.match(readText('android/gradle.properties'), /^edgeToEdgeEnabled=true$/m);
  assert.equal(activity.$['android:windowSoftInputMode'], 'adjustResize');
});

test('defines every resource that the manifest and resources refer to', async () => {
  const xmlPaths = globSync(`${MAIN_DIRECTORY}/**/*.xml`);
  const xmlTexts = xmlPaths.map(readText);
  await Promise.all(xmlTexts.map(text => parseStringPromise(text)));
  const xml = xmlTexts.join('\n');

  // AppCompat provides the resources whose names start with abc_.
  const undefinedReferences = [...xml.matchAll(/@(color|drawable|mipmap|string|style|xml)\/(\w+)/g)]
    .filter(([, , name]) => !name.startsWith('abc_'))
    .filter(([, type, name]) => !xml.includes(`<${type} name="${name}"`))
    .filter(([, type, name]) => globSync(`${MAIN_DIRECTORY}/res/${type}*/${name}.*`).length === 0)
    .map(([reference]) => reference);

  assert.deepEqual(undefinedReferences, []);
});

test('debug builds load the development entry and release builds embed index.ts', () => {
  const source = readText(`${MAIN_DIRECTORY}/java/mx/itacate/app/MainApplication.kt`);

  assert.match(source, /jsMainModulePath = "dev\/phone"/);
  assert.match(buildScript, /entryFile = new File\(repositoryRoot, "index\.ts"\)/);
});

test('applies the Firebase plugins only when their file exists', () => {
  assert.match(
    buildScript,
    /if \(file\("google-services\.json"\)\.exists\(\)\) \{\n.*google-services/,
  );
  assert.doesNotMatch(buildScript, /^apply plugin: "com\.google/m);
});

test('signs release builds with the keystore from the environment', () => {
  assert.match(buildScript, /System\.getenv\("ANDROID_KEYSTORE_PATH"\)/);
  assert.match(buildScript, /release \{\s+signingConfig signingConfigs\.release/);
});

test('checks the configuration before a release build', () => {
  assert.match(buildScript, /"preReleaseBuild".*\s+dependsOn checkReleaseConfiguration/);
  assert.match(buildScript, /defaultEnvFile = "\.env\.release"/);
});

test('keeps the fields that react-native-config reads after minification', () => {
  assert.match(
    readText('android/app/proguard-rules.pro'),
    /-keep class mx\.itacate\.app\.BuildConfig/,
  );
});
