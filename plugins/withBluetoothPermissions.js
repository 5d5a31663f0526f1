const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UP_TO_ANDROID_11 = { 'android:maxSdkVersion': '30' };

/**
 * Each Bluetooth and location permission's attributes. RxAndroidBle, the engine of react-native-ble-plx, merges
 * in a manifest of its own, so the `tools:` rules say that the app's entry is the one that counts.
 */
function attributesByPermission(beaconBuild) {
  const location = beaconBuild ? {} : UP_TO_ANDROID_11;
  return {
    'uses-permission': {
      BLUETOOTH: UP_TO_ANDROID_11,
      BLUETOOTH_ADMIN: UP_TO_ANDROID_11,
      BLUETOOTH_SCAN: beaconBuild
        ? { 'tools:remove': 'android:usesPermissionFlags' }
        : { 'android:usesPermissionFlags': 'neverForLocation' },
    },
    'uses-permission-sdk-23': {
      ACCESS_COARSE_LOCATION: { ...location, 'tools:node': 'replace' },
      ACCESS_FINE_LOCATION: { ...location, 'tools:node': 'replace' },
    },
  };
}

/** Limits location to the Android versions that need it for scanning or, in a beacon build, asks for it on all. */
module.exports = function withBluetoothPermissions(config, { beaconBuild }) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    for (const [tag, permissions] of Object.entries(attributesByPermission(beaconBuild))) {
      for (const [shortName, attributes] of Object.entries(permissions)) {
        const name = `android.permission.${shortName}`;
        const others = (manifest[tag] ?? []).filter((entry) => entry.$['android:name'] !== name);
        manifest[tag] = [...others, { $: { 'android:name': name, ...attributes } }];
      }
    }
    return mod;
  });
};
