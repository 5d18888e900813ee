const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { XMLParser } = require('fast-xml-parser');
const russianTexts = require('../../assets/locales/ru.json');
const { packages } = require('../../package-lock.json');
const { ROOT_DIRECTORY } = require('../engines/bundleModule');
const { runPackageCommand } = require('../runPackageCommand');

// docs/phone-build.md says what each permission is for.
const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const REMOTE_SERVICE_NAMES = [
  'ExpoFirebaseMessagingService',
  'FirebaseMessagingService',
  'TransportBackendDiscovery',
];
const IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-launcher adds this key and removes it from release builds.
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const IOS_BACKGROUND_MODES = ['bluetooth-central', 'fetch', 'location'];
const IOS_FILE_EXTENSIONS = [
  'air',
  'cup',
  'cupx',
  'gpx',
  'igc',
  'kml',
  'kmz',
  'mbtiles',
  'openair',
  'wpt',
  'xctsk',
];
const IOS_SYSTEM_TYPES = ['public.plain-text', 'public.zip-archive'];

// Android has no type for IGC, CUP and MBTiles files, and reports them as application/octet-stream.
const REQUIRED_MIME_TYPES = [
  'application/gpx+xml',
  'application/octet-stream',
  'application/vnd.google-earth.kml+xml',
  'application/vnd.google-earth.kmz',
  'application/zip',
  'text/plain',
];

function introspectConfig() {
  const output = runPackageCommand('expo', ['config', '--type', 'introspect', '--json']);
  return JSON.parse(output)._internal.modResults;
}

function assertSameMembers(actual, expected) {
  assert.deepEqual([...new Set(actual)].sort(), [...expected].sort());
}

function checkIos() {
  const { infoPlist, entitlements } = introspectConfig().ios;
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assertSameMembers(usageKeys, [...IOS_USAGE_KEYS, DEVELOPMENT_USAGE_KEY]);
  assertSameMembers(Object.keys(russianTexts.ios), IOS_USAGE_KEYS);
  IOS_USAGE_KEYS.forEach((key) =>
    assert.doesNotMatch(infoPlist[key], /PRODUCT_NAME/, `${key} has a plugin's default text`),
  );
  assertSameMembers(infoPlist.UIBackgroundModes, IOS_BACKGROUND_MODES);
  assert.deepEqual(entitlements, {});
  assert.equal(infoPlist.UISupportedInterfaceOrientations.length, 4);
  ['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace', 'UIRequiresFullScreen'].forEach(
    (key) => assert.equal(infoPlist[key], true, `${key} is not true`),
  );

  const importedTypes = infoPlist.UTImportedTypeDeclarations;
  assertSameMembers(
    importedTypes.flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']),
    IOS_FILE_EXTENSIONS,
  );
  assertSameMembers(
    infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes),
    [...importedTypes.map((type) => type.UTTypeIdentifier), ...IOS_SYSTEM_TYPES],
  );
}

/** Gradle merges these manifests into the app's; the introspection does not. */
function listLibraryPermissions() {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return Object.keys(packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap(
      (manifestPath) =>
        parser.parse(fs.readFileSync(manifestPath)).manifest['uses-permission'] ?? [],
    )
    .map((permission) => permission['android:name']);
}

function checkAndroid() {
  const { manifest } = introspectConfig().android.manifest;
  const getName = (element) => element.$['android:name'];
  const blockedNames = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] === 'remove')
    .map(getName);
  const declaredNames = [...manifest['uses-permission'].map(getName), ...listLibraryPermissions()];
  assertSameMembers(
    declaredNames.filter((name) => !blockedNames.includes(name)),
    ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  );
  assert.equal(manifest['uses-feature'], undefined, 'The manifest requires a hardware feature');

  const removedServiceNames = manifest.application[0].service
    .filter((service) => service.$['tools:node'] === 'remove')
    .map((service) => getName(service).split('.').at(-1));
  assertSameMembers(removedServiceNames, REMOTE_SERVICE_NAMES);

  const [activity] = manifest.application[0].activity;
  assert.equal(activity.$['android:screenOrientation'], 'unspecified');
  const mimeTypes = activity['intent-filter']
    .filter((filter) => filter.action.map(getName).includes('android.intent.action.VIEW'))
    .flatMap((filter) => filter.data.map((element) => element.$['android:mimeType']));
  REQUIRED_MIME_TYPES.forEach((type) =>
    assert.ok(mimeTypes.includes(type), `No VIEW intent filter accepts ${type}`),
  );
}

module.exports = [
  { name: 'ios', runCheck: checkIos },
  { name: 'android', runCheck: checkAndroid },
];
