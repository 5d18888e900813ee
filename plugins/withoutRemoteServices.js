const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const REMOVED_ANDROID_SERVICES = [
  // The receivers of push messages, from expo-notifications and Firebase.
  'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  'com.google.firebase.messaging.FirebaseMessagingService',
  // ML Kit, which reads QR codes, uploads usage metrics through the backend that this service lists.
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
];

function removeAndroidServices(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherServices = (application.service ?? []).filter(
    (service) => !REMOVED_ANDROID_SERVICES.includes(service.$['android:name']),
  );
  const removals = REMOVED_ANDROID_SERVICES.map((name) => ({
    $: { 'android:name': name, 'tools:node': 'remove' },
  }));
  application.service = [...otherServices, ...removals];
  return config;
}

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/**
 * Removes the push and metrics services that libraries add. List it before expo-notifications in
 * app.json: the plugins' changes are applied in reverse order.
 */
module.exports = function withoutRemoteServices(config) {
  return withEntitlementsPlist(
    withAndroidManifest(config, removeAndroidServices),
    removePushEntitlement,
  );
};
