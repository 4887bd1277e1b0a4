import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.roomwright';
/** Both stores need a higher number with each upload. */
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = '#1C1410';
const MODEL_MIME_TYPES = ['model/gltf-binary', 'model/vnd.usdz+zip', 'application/octet-stream'];
const GLB_TYPE_IDENTIFIER = 'org.khronos.glb';
/** Matches a 10-character slug, and not the model files below it, which AR viewers open. */
const SHARE_PATH_PATTERN = '/v/..........';

// Share links open in the app only from the https host that serves its association files.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Roomwright',
  slug: 'roomwright',
  version: '1.0.0',
  scheme: 'roomwright',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    usesAppleSignIn: true,
    // An empty list would still add the entitlement, which the provisioning profile must then have.
    associatedDomains:
      linkHosts.length > 0 ? linkHosts.map((host) => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS then hands over a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: '3D model',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [GLB_TYPE_IDENTIFIER, 'com.pixar.universal-scene-description-mobile'],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GLB_TYPE_IDENTIFIER,
          UTTypeDescription: 'Binary glTF model',
          UTTypeConformsTo: ['public.data', 'public.3d-content'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['glb'],
            'public.mime-type': ['model/gltf-binary'],
          },
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: MODEL_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
      ...linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPattern: SHARE_PATH_PATTERN }],
      })),
    ],
  },
  plugins: [
    './plugins/withSpatial.ts',
    './plugins/withPrivacyManifest.ts',
    'expo-apple-authentication',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
