const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Through Android 9, expo-image-picker opens the camera only with this permission, so it cannot be
 * blocked. Libraries declare it through Android 12. Block it, and delete this plugin, once
 * `minSdkVersion` is 29.
 */
module.exports = function limitStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION_NAME),
      {
        $: {
          'android:name': PERMISSION_NAME,
          'android:maxSdkVersion': ANDROID_9_API_LEVEL,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return manifestConfig;
  });
};
