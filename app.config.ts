import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Coffee Diary',
  slug: 'coffee-tasting-diary',
  version: '1.0.0',
  scheme: 'coffeediary',
  platforms: ['ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    // The iCloud container is named after this: a released app must keep its identifier.
    bundleIdentifier: process.env.IOS_BUNDLE_ID ?? 'com.example.coffeetastingdiary',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    'react-native-cloud-storage',
  ],
};

export default config;
