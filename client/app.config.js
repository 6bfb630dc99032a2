const { readFileSync } = require('node:fs');
const { version } = require('./package.json');

// Expo loads this file as CommonJS, which cannot import the shared modules.
const [, name] = /APP_NAME = '(.+)'/.exec(readFileSync(require.resolve('../domain/brand.js'), 'utf8'));
const identifier = process.env.APP_IDENTIFIER ?? 'org.example.businesssuite';

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of your server.');
}

module.exports = {
  name,
  slug: 'business-suite',
  scheme: 'businesssuite',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: identifier, supportsTablet: true },
  android: {
    package: identifier,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#fb923c' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-local-authentication', { faceIDPermission: `Face ID unlocks ${name}.` }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#020617' },
      },
    ],
  ],
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL, eas: { projectId: process.env.EAS_PROJECT_ID } },
};
