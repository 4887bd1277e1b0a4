import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins.js';

const CAMERA_PERMISSION_TEXT =
  'Roomwright uses the camera to scan objects and rooms, to photograph rugs and pictures, and to show items in your space.';
const PHOTOS_PERMISSION_TEXT =
  'Roomwright uses a photo that you choose as a rug, clock or painting.';
const SAVE_PHOTOS_PERMISSION_TEXT = 'Roomwright saves your AR photos and QR codes to your library.';

/** Libraries and the Expo template request these. The system photo picker needs none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
];

/** The CAMERA permission makes Google Play require these, unless they are declared optional. */
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

const withPermissionText: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission: PHOTOS_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION_TEXT,
        savePhotosPermission: SAVE_PHOTOS_PERMISSION_TEXT,
        granularPermissions: [],
      },
    ],
  ]);

// CocoaPods skips a pod whose target is above the app's with only a warning, and an app that is
// built with Xcode 27 terminates at launch without scene support.
const withIosTarget: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['expo-build-properties', { ios: { deploymentTarget: '17.0', enableSceneSupport: true } }],
  ]);

// Every device that runs iOS 17 has ARKit, so the requirement excludes none.
const withArKit: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIRequiredDeviceCapabilities = ['arm64', 'arkit'];
    return plistConfig;
  });

const withOptionalArCore: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { modResults } = manifestConfig;
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modResults),
      'com.google.ar.core',
      'optional',
    );

    const features = modResults.manifest['uses-feature'] ?? [];
    modResults.manifest['uses-feature'] = [
      ...features.filter((feature) => !CAMERA_FEATURES.includes(feature.$['android:name'])),
      ...CAMERA_FEATURES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' as const },
      })),
    ];
    return manifestConfig;
  });

const withoutUnusedPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_ANDROID_PERMISSIONS);

/** Configures both native projects for `modules/spatial` and the camera and photo libraries. */
const withSpatial: ConfigPlugin = (config) =>
  withPlugins(config, [
    withPermissionText,
    withIosTarget,
    withArKit,
    withOptionalArCore,
    withoutUnusedPermissions,
  ]);

export default withSpatial;
