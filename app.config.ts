import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';

// Anything but an explicit development build gets the private form.
const development = process.env.APP_VARIANT === 'development';

const NAME = 'Hypothesis Decision Log';
// A development build installs beside the real app, so it never touches a real journal.
const APP_ID = `app.hypothesisdecisionlog${development ? '.dev' : ''}`;
const NIGHT = '#0D1220';
const PAPER = '#F7F5F0';

const config: ExpoConfig = {
  name: development ? `${NAME} Dev` : NAME,
  description,
  version,
  slug: 'hypothesis-decision-log',
  scheme: 'hypothesis-decision-log',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The full name would be cut off under the icon.
    infoPlist: { CFBundleDisplayName: 'Decision Log', disableMMKVBackup: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NIGHT,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      // A development build loads its code from Metro.
      ...(development
        ? []
        : ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE']),
    ],
  },
  web: { output: 'single', name: NAME, favicon: './assets/favicon.png' },
  plugins: [
    // Listed first so that it runs last, after expo-notifications has added what it removes.
    './plugins/withoutPush',
    './plugins/withoutAndroidBackup',
    './plugins/withModelFolder',
    './plugins/withQuietModelLog',
    // An app built with Xcode 27 is stopped at launch unless it uses UIKit's scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-router',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#7A5200' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: PAPER,
        dark: { image: './assets/adaptive-icon.png', backgroundColor: NIGHT },
      },
    ],
    // Given OpenCL, it would run on an Adreno GPU, which supports few quantisations.
    ['llama.rn', { enableEntitlements: false, enableOpenCLAndHexagon: false }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
