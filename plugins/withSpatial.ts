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
];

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

    // The CAMERA permission makes Google Play require a camera unless the feature is optional.
    const cameraFeature = 'android.hardware.camera';
    const features = modResults.manifest['uses-feature'] ?? [];
    modResults.manifest['uses-feature'] = [
      ...features.filter((feature) => feature.$['android:name'] !== cameraFeature),
      { $: { 'android:name': cameraFeature, 'android:required': 'false' } },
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
