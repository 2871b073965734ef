import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.bandal.worklog';

// A development build loads its code over the network. A release never uses one.
const isDevelopment = process.env.BANDAL_BUILD === 'development';
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];
const UNUSED_PERMISSIONS = ['RECORD_AUDIO', 'READ_MEDIA_IMAGES'];

const config: ExpoConfig = {
  name: 'Bandal',
  slug: 'bandal',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '2',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Without it, Save Image in the share sheet closes the app.
      NSPhotoLibraryAddUsageDescription: 'Bandal saves the field photos that you choose to keep.',
    },
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#FFFFFF',
    },
    blockedPermissions: [
      ...UNUSED_PERMISSIONS,
      ...(isDevelopment ? [] : DEVELOPMENT_PERMISSIONS),
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/splash.png' },
  plugins: [
    // A build made with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: '#F2F2F7' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Bandal uses the camera to add field photos to a job.',
        photosPermission: 'Bandal adds the photos that you choose to a job.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
