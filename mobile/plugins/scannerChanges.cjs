const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A Bluetooth or USB scanner is a keyboard. Android would restart the screen each time that it wakes or sleeps. */
const HANDLED = ['keyboard', 'keyboardHidden', 'navigation'];

function handleScannerChanges(manifest) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$;
  activity['android:configChanges'] = [...new Set([...activity['android:configChanges'].split('|'), ...HANDLED])].join(
    '|',
  );
  return manifest;
}

module.exports = (config) =>
  withAndroidManifest(config, (mod) => ({ ...mod, modResults: handleScannerChanges(mod.modResults) }));
