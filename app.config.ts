import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
// Lets this file import TypeScript.
import 'tsx/cjs';

import { version } from './package.json';
import { themes } from './src/constants/theme';

const LOCATION_REASON = {
  en: 'Your location shows the stops near you and the way to your pickup.',
  es: 'Su ubicación muestra las paradas cercanas y el camino a su punto de recogida.',
};

/** Expo's template and libraries ask for these; the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

type Plugins = NonNullable<ExpoConfig['plugins']>;

const FIREBASE_PLUGINS: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

/** Notices are local, and a free Apple account cannot sign an app that asks for push. */
function withoutPush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const ifPresent = (file: string): string | undefined =>
    existsSync(join(projectRoot, file)) ? file : undefined;
  const iosFirebase = ifPresent('./GoogleService-Info.plist');
  const androidFirebase = ifPresent('./google-services.json');
  const appId = process.env.RIDESHARE_APP_ID || 'org.example.rideshare';
  const androidGoogleMapsApiKey = process.env.RIDESHARE_ANDROID_MAPS_KEY;
  const { hero, night, action } = themes.light;

  return withoutPush({
    name: 'On Demand Rideshare',
    slug: 'on-demand-rideshare',
    version,
    scheme: 'rideshare',
    // A phone mounted on a wheelchair may be fixed either way round.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.en } },
      es: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.es } },
    },
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      googleServicesFile: iosFirebase,
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: appId,
      googleServicesFile: androidFirebase,
      // The session token is in async-storage, which a backup would copy off the phone.
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: hero,
      },
    },
    web: {
      output: 'single',
      bundler: 'metro',
      favicon: './assets/favicon.png',
      themeColor: hero,
      description: 'Book a shared public van ride inside your service area.',
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: Object.keys(LOCATION_REASON) }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: night },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: action }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_REASON.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey }],
      ...(iosFirebase || androidFirebase ? FIREBASE_PLUGINS : []),
    ],
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
    experiments: { typedRoutes: true, reactCompiler: true },
  });
}
