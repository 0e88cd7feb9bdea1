const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SERVICE = 'app.notifee.core.ForegroundService';
const PURPOSE = "Holds a connection to the user's own server, to alert them to customer messages without a push vendor";

/** Notifee declares its service a `shortService`, which Android ends after three minutes. */
function withLastingService(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE),
      {
        $: {
          'android:name': SERVICE,
          'android:exported': 'false',
          'android:foregroundServiceType': 'specialUse',
          'tools:replace': 'android:foregroundServiceType',
        },
        property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE', 'android:value': PURPOSE } }],
      },
    ];
    return mod;
  });
}

/** Only JavaScript names the icon, so a keep rule saves it from resource shrinking. */
function withStatusBarIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const resources = path.join(platformProjectRoot, 'app/src/main/res');
      await fs.cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(resources, 'drawable-xxxhdpi/ic_notification.png'),
      );
      await fs.mkdir(path.join(resources, 'raw'), { recursive: true });
      await fs.writeFile(
        path.join(resources, 'raw/alerts_keep.xml'),
        '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />\n',
      );
      return mod;
    },
  ]);
}

module.exports = (config) => withStatusBarIcon(withLastingService(config));
