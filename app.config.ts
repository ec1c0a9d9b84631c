import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const IDENTIFIER = 'org.rabindrasangeet.lyrics';
const PAPER = '#FAF5EA';
const NIGHT_PAPER = '#191512';
const RED_EARTH = '#A23B1E';

/** What the template and the libraries' own manifests ask for, and the app never uses. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

// The version is package.json's.
const config: ExpoConfig = {
  name: 'Rabindra Sangeet',
  slug: 'rabindra-sangeet-lyrics',
  scheme: 'rabindrasangeet',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: RED_EARTH,
    },
    permissions: ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { name: 'Rabindra Sangeet Lyrics', output: 'single', lang: 'en' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: PAPER,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: NIGHT_PAPER },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

/** The development client looks for its server on the local network. No other build may ask to. */
export default withInfoPlist(config, (mod) => {
  if (process.env.EAS_BUILD_PROFILE !== 'development') {
    delete mod.modResults.NSBonjourServices;
    delete mod.modResults.NSLocalNetworkUsageDescription;
  }
  return mod;
});
