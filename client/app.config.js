const { readdirSync, readFileSync } = require('node:fs');
const { version } = require('./package.json');

// Expo loads this file as CommonJS, which cannot import the shared modules.
const brand = readFileSync(require.resolve('../domain/brand.js'), 'utf8');
const [name, scheme] = [/APP_NAME = '(.+)'/, /APP_SCHEME = '(.+)'/].map((pattern) => pattern.exec(brand)[1]);
const identifier = process.env.APP_IDENTIFIER ?? 'org.example.businesssuite';
const languages = readdirSync(`${__dirname}/locales`).filter((entry) => /^[a-z]+$/.test(entry));

// What iOS says when it asks for a permission. Apple wants the camera's because the picker holds code for it,
// and the share sheet's "Save Image" needs the last.
function reasonsIn(language) {
  const { faceId, photos, camera, savePhoto } = require(`./locales/${language}/startup.json`).permissions;
  return {
    NSFaceIDUsageDescription: faceId,
    NSPhotoLibraryUsageDescription: photos,
    NSCameraUsageDescription: camera,
    NSPhotoLibraryAddUsageDescription: savePhoto,
  };
}

if (
  process.env.EAS_BUILD &&
  process.env.EXPO_PUBLIC_API_URL &&
  !process.env.EXPO_PUBLIC_API_URL.startsWith('https://')
) {
  throw new Error(
    'Set EXPO_PUBLIC_API_URL to the https:// address of your server, or leave it out. A release build cannot use http://.',
  );
}

module.exports = {
  name,
  slug: 'business-suite',
  scheme,
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(languages.map((language) => [language, { ios: reasonsIn(language) }])),
  ios: { bundleIdentifier: identifier, supportsTablet: true, infoPlist: reasonsIn('en') },
  android: {
    package: identifier,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.CAMERA'],
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#fb923c',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-localization', { supportedLocales: languages, supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#fb923c' }],
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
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
