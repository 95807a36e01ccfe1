// docs/phone-builds.md describes the environment variables.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const { version } = require('./package.json');

const { env } = process;
const isReleaseBuild = ['preview', 'production'].includes(env.APP_ENV || env.EAS_BUILD_PROFILE);
const appId = env.APP_ID || 'app.plait.mobile';

// These plugins write the same Info.plist keys, so they must all receive the same strings.
const CAPTURE_PERMISSIONS = {
  cameraPermission: 'Plait uses the camera to scan queue, member and top-up codes.',
  microphonePermission:
    'Plait uses the microphone when salon staff record a voice reminder to call a customer.',
};

const PLUGINS = [
  [
    'expo-audio',
    {
      microphonePermission: CAPTURE_PERMISSIONS.microphonePermission,
      enableBackgroundPlayback: false,
    },
  ],
  ['expo-camera', CAPTURE_PERMISSIONS],
  ['expo-dev-client', { addGeneratedScheme: !isReleaseBuild }],
  [
    'expo-image-picker',
    {
      ...CAPTURE_PERMISSIONS,
      photosPermission:
        'Plait shows the photos you choose of your salon or yourself to its customers.',
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Plait uses your location to list the salons nearest to you.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // The module always links the motion APIs, and App Store Connect then requires this string.
      motionUsagePermission: 'Plait doesn’t use your motion or fitness activity.',
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: '#6537C0' }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 220,
      backgroundColor: '#FAF9FC',
      dark: { image: './assets/splash-dark.png', backgroundColor: '#0A0124' },
    },
  ],
];

// The template and the libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Returns the URL in the variable `name`. A release build requires it, with HTTPS. */
function readUrlSetting(name, developmentDefault) {
  const url = env[name] ?? '';
  if (isReleaseBuild && !(url.startsWith('https://') && URL.canParse(url))) {
    throw new Error(`${name} must be an https:// URL in a release build, but is "${url}"`);
  }
  return url || developmentDefault;
}

function requireBothOrNeither(firstName, secondName) {
  if (Boolean(env[firstName]) !== Boolean(env[secondName])) {
    throw new Error(`Set both ${firstName} and ${secondName}, or neither`);
  }
}

function listBuildPlugins() {
  // Without scene support, a build with Xcode 27 closes at launch.
  const ios = { enableSceneSupport: true };
  if (!env.GOOGLE_SERVICES_JSON) return [['expo-build-properties', { ios }]];
  return [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    // Listed last, so that prebuild keeps `FirebaseApp.configure()`. Firebase installs through
    // Swift Package Manager, which requires dynamic frameworks.
    ['expo-build-properties', { ios: { ...ios, useFrameworks: 'dynamic' } }],
  ];
}

/** Changes whenever a response type does, which versions the app's offline cache. */
function hashApiClient() {
  const source = readFileSync(require.resolve('./src/api/generated.ts'));
  return createHash('sha256').update(source).digest('hex');
}

requireBothOrNeither('GOOGLE_SERVICES_JSON', 'GOOGLE_SERVICES_PLIST');
requireBothOrNeither('YANDEX_MAPS_API_KEY', 'YANDEX_MAPS_BASE_URL');

const apiUrl = readUrlSetting('API_URL', 'http://localhost:8000').replace(/\/+$/, '');
// Both platforms verify a link's host over HTTPS only.
const posterLinkHosts = apiUrl.startsWith('https://') ? [new URL(apiUrl).hostname] : undefined;

module.exports = {
  name: 'Plait',
  slug: 'plait',
  scheme: 'plait',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: '#6537C0',
  ios: {
    bundleIdentifier: appId,
    associatedDomains: posterLinkHosts?.map((host) => `applinks:${host}`),
    googleServicesFile: env.GOOGLE_SERVICES_PLIST || undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    intentFilters: posterLinkHosts?.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/q/' }],
    })),
    googleServicesFile: env.GOOGLE_SERVICES_JSON || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    // The offline cache holds the balance and orders.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [...PLUGINS, ...listBuildPlugins()],
  extra: {
    apiClientHash: hashApiClient(),
    apiUrl,
    privacyPolicyUrl: readUrlSetting('PRIVACY_POLICY_URL', ''),
    yandexMapsApiKey: env.YANDEX_MAPS_API_KEY || '',
    yandexMapsBaseUrl: env.YANDEX_MAPS_BASE_URL || '',
    eas: { projectId: env.EAS_PROJECT_ID || undefined },
  },
};
