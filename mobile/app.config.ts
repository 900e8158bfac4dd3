import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const appId = 'app.sternlight';
const indigo = '#635BFF';
const cameraPermission =
  'Sternlight uses the camera to photograph faults, completed work and certificates.';

const serverUrl = process.env.STERNLIGHT_SERVER_URL;
const server = serverUrl ? new URL(serverUrl) : undefined;
/** Links to it, such as mailed ones, open in the app once that host vouches for this build. */
const host = server?.protocol === 'https:' ? server.hostname : undefined;

const config: ExpoConfig = {
  name: 'Sternlight',
  slug: 'sternlight',
  scheme: 'sternlight',
  description: 'Compliance and maintenance for yachts and commercial fleets, at sea or ashore.',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: host ? [`applinks:${host}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Sternlight uses the local network to reach your server when it runs on board.',
      // Without it, choosing "Save Image" in the share sheet ends the app.
      NSPhotoLibraryAddUsageDescription: 'Sternlight saves a photo to your library when you ask.',
    },
  },
  android: {
    package: appId,
    // A backup would copy crew medicals off the device, and restore a stale queue onto another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: indigo,
    },
    intentFilters: host
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host },
          },
        ]
      : undefined,
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', lang: 'en' },
  plugins: [
    'expo-asset',
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    'expo-document-picker',
    'expo-file-system',
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Sternlight attaches the photos you choose to your records.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Sternlight reads your position when you ask it to fill in a log entry.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. The library links the motion API, so the App Store refuses a build without it.
        motionUsagePermission: 'Sternlight does not read your motion or fitness activity.',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: indigo }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0B0B12' },
      },
    ],
    'expo-sqlite',
    'expo-status-bar',
    'expo-system-ui',
  ],
  extra: { serverUrl: server?.origin },
};

export default config;
