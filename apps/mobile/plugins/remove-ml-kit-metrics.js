const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DISCOVERY_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const UPLOAD_BACKEND = 'backend:com.google.android.datatransport.cct.CctBackendFactory';

/**
 * ML Kit uploads usage metrics through Google's data transport library and has no opt-out. This
 * removes that library's only upload backend from the merged Android manifest. The scheduler stays,
 * because the library may crash without it. Delete this plugin once ML Kit has an opt-out.
 */
module.exports = function removeMlKitMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== DISCOVERY_SERVICE),
      {
        $: { 'android:name': DISCOVERY_SERVICE, 'android:exported': 'false' },
        'meta-data': [{ $: { 'android:name': UPLOAD_BACKEND, 'tools:node': 'remove' } }],
      },
    ];
    return manifestConfig;
  });
};
