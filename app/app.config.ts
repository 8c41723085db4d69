import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.tam';
const GRAPHITE = '#24282D';
const PHOTO_USE = 'A live photo shows your manager that it was you who clocked in or out.';
const POSITION_USE =
  'Your position is read when you clock in or out, to check that you are at the workplace.';
const NETWORK_USE = "This lets the app reach your company's server when it is on the same network.";
// The App Store refuses an upload without this text, since expo-location links the motion framework.
const MOTION_USE = 'This app never asks for, or reads, your motion and fitness activity.';

const config: ExpoConfig = {
  name: 'Task Attendance',
  slug: 'task-attendance-management',
  version: '1.0.0',
  scheme: 'tam',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSCameraUsageDescription: PHOTO_USE, NSLocalNetworkUsageDescription: NETWORK_USE },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GRAPHITE },
    // A restored store could not be read, since its key never leaves the phone.
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: POSITION_USE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_USE,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: '#FF7A1A' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: GRAPHITE }],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
