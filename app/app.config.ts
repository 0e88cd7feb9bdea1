import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import brand from './src/theme/brand.json';

/** A store needs an id that is yours alone: set APP_ID for a build that you publish. */
const appId = process.env.APP_ID ?? 'org.livechatcrm.app';

const config: ExpoConfig = {
  name: 'Live Chat CRM',
  slug: 'live-chat-crm',
  scheme: 'livechatcrm',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    // Cached conversations stay out of the phone's cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand.blue,
    },
    permissions: ['CAMERA', 'POST_NOTIFICATIONS', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE'].map(
      (name) => `android.permission.${name}`,
    ),
    blockedPermissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: brand.lightPage,
        dark: { image: './assets/splash.png', backgroundColor: brand.darkPage },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo to send to a customer or to use as your profile picture.',
        cameraPermission: 'Take a photo to send to a customer.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-permissions', { iosPermissions: ['Camera', 'PhotoLibrary', 'Notifications'] }],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    './plugins/withAndroidAlerts',
    './plugins/withStorageSize',
  ],
};

export default config;
