// @ts-check
// Generates the native projects in a temporary directory, with and without Firebase, and checks them.
import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, REPOSITORY_ROOT, runExpoCommand } from './expo-cli.mjs';

const { Manifest, Scheme } = configPlugins.AndroidConfig;

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const PREBUILD_INPUTS = [
  'app.config.js',
  'assets',
  'package.json',
  'react-native.config.js',
  'src/api',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

// expo-dev-client adds LocalNetwork, and a build phase that removes it from release builds.
const EXPECTED_IOS_PERMISSIONS = [
  'Camera',
  'LocalNetwork',
  'LocationWhenInUse',
  'Microphone',
  'Motion',
  'PhotoLibrary',
];

/** @param {string[]} pathSegments */
function readText(...pathSegments) {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

function copyProject() {
  const directory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

/**
 * Returns the environment variables that point to the written files.
 *
 * @param {string} directory
 */
function writeFirebasePlaceholders(directory) {
  const env = {
    GOOGLE_SERVICES_JSON: path.join(directory, 'google-services.json'),
    GOOGLE_SERVICES_PLIST: path.join(directory, 'GoogleService-Info.plist'),
  };
  writeFileSync(env.GOOGLE_SERVICES_JSON, '{}');
  writeFileSync(env.GOOGLE_SERVICES_PLIST, '<plist version="1.0"><dict></dict></plist>');
  return env;
}

/**
 * Merges the permissions of the app's manifest and its npm dependencies' manifests, as Gradle does.
 *
 * @param {string} directory
 */
function listAndroidPermissions(directory) {
  const { dependencies } = JSON.parse(readText(directory, 'package.json'));
  const libraryPaths = Object.keys(dependencies)
    .map((name) =>
      path.join(directory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);

  const permissions = new Set();
  for (const manifestPath of [...libraryPaths, path.join(directory, MANIFEST_PATH)]) {
    for (const [element] of readText(manifestPath).matchAll(/<uses-permission[^>]+>/g)) {
      const name = /android:name="([^"]+)"/.exec(element)?.[1];
      if (element.includes('tools:node="remove"')) permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

/** @param {string} directory */
async function checkAndroidManifest(directory) {
  const manifest = await Manifest.readAndroidManifestAsync(path.join(directory, MANIFEST_PATH));
  const application = Manifest.getMainApplicationOrThrow(manifest);

  assert.deepEqual(listAndroidPermissions(directory), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(Scheme.getSchemesFromManifest(manifest).sort(), ['https', 'plait']);
  const verifiedLinks = Manifest.getMainActivityOrThrow(manifest)
    ['intent-filter']?.filter((filter) => filter.$?.['android:autoVerify'] === 'true')
    .flatMap((filter) => filter.data?.map((data) => data.$));
  assert.deepEqual(verifiedLinks, [
    { 'android:scheme': 'https', 'android:host': 'api.example.com', 'android:pathPrefix': '/q/' },
  ]);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');
  assert.ok(
    Manifest.findMetaDataItem(
      application,
      'expo.modules.notifications.default_notification_icon',
    ) >= 0,
    'The manifest has no notification icon',
  );
}

/** @param {string} directory */
function checkInfoPlist(directory) {
  const plist = readText(directory, 'ios/Plait/Info.plist');
  const permissions = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)];

  assert.deepEqual(permissions.map(([, name]) => name).sort(), EXPECTED_IOS_PERMISSIONS);
  for (const [, name, description] of permissions) {
    assert.ok(!description?.startsWith('Allow '), `${name} has a plugin's default description`);
  }
  assert.ok(plist.includes('<string>plait</string>'), 'Info.plist has no deep link scheme');
  assert.ok(plist.includes('UIApplicationSceneManifest'), 'Info.plist has no scene manifest');
  assert.ok(
    readText(directory, 'ios/Plait/Plait.entitlements').includes('applinks:api.example.com'),
    'The entitlements have no associated domain',
  );
  assert.ok(!plist.includes('UIBackgroundModes'), 'Info.plist declares a background mode');
}

/**
 * @param {string} directory
 * @param {Record<string, string>} env
 * @param {boolean} isExpected
 */
function checkFirebase(directory, env, isExpected) {
  /** @param {string} platform */
  const listLinkedModules = (platform) =>
    runExpoCommand(
      ['expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform],
      { cwd: directory, env },
    );

  const integrations = {
    'Gradle plugin': readText(directory, 'android/app/build.gradle').includes('crashlytics'),
    'iOS initialization': readText(directory, 'ios/Plait/AppDelegate.swift').includes(
      'FirebaseApp.configure()',
    ),
    'Android autolinking': listLinkedModules('android').includes('@react-native-firebase'),
    'iOS autolinking': listLinkedModules('ios').includes('@react-native-firebase'),
  };
  for (const [name, isPresent] of Object.entries(integrations)) {
    assert.equal(isPresent, isExpected, `Firebase ${name} is ${isPresent ? 'present' : 'missing'}`);
  }
}

for (const hasFirebase of [false, true]) {
  const directory = copyProject();
  const env = hasFirebase ? writeFirebasePlaceholders(directory) : {};
  runExpoCommand(['expo', 'prebuild', '--no-install'], { cwd: directory, env });

  await checkAndroidManifest(directory);
  checkInfoPlist(directory);
  checkFirebase(directory, env, hasFirebase);
  console.log(`Native projects ${hasFirebase ? 'with' : 'without'} Firebase: passed`);
}
