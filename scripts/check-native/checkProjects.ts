import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import type { NativeModuleClass } from './checkSources';
import { LINK_HOST, runPackageCommand } from './prebuild';

type Expectation = [description: string, isMet: boolean];

const IOS_TARGET = '17.0';
const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-client adds this key to find Metro, and removes it from release builds. */
const DEV_CLIENT_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';
const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Returns one message for each expectation that the prebuilt projects do not meet. */
export async function checkProjects(
  directory: string,
  moduleClasses: NativeModuleClass[],
): Promise<string[]> {
  const expectations = [
    ...checkInfoPlist(directory),
    ...checkEntitlements(directory),
    ...checkXcodeProject(directory),
    ...(await checkManifest(directory)),
    ...checkAutolinking(directory, moduleClasses),
  ];
  return expectations
    .filter(([, isMet]) => !isMet)
    .map(([description]) => `Expected ${description}`);
}

function checkInfoPlist(directory: string): Expectation[] {
  const plist = readFileSync(IOSConfig.Paths.getInfoPlistPath(directory), 'utf8');
  const permissionKeys = plist.match(/NS\w+UsageDescription/g) ?? [];
  return [
    ...IOS_PERMISSION_KEYS.map((key): Expectation => [
      `Info.plist to have the app's own text for ${key}`,
      new RegExp(`<key>${key}</key>\\s*<string>Roomwright `).test(plist),
    ]),
    ...permissionKeys.map((key): Expectation => [
      `Info.plist not to have ${key}`,
      IOS_PERMISSION_KEYS.includes(key) || key === DEV_CLIENT_PERMISSION_KEY,
    ]),
    ['Info.plist to require arkit', plist.includes('<string>arkit</string>')],
    ['Info.plist to have a scene manifest', plist.includes('UIApplicationSceneManifest')],
  ];
}

function checkEntitlements(directory: string): Expectation[] {
  const entitlements = IOSConfig.Paths.getAllEntitlementsPaths(directory)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
  return ['com.apple.developer.applesignin', `applinks:${LINK_HOST}`].map((value) => [
    `the entitlements to have ${value}`,
    entitlements.includes(value),
  ]);
}

function checkXcodeProject(directory: string): Expectation[] {
  const podProperties = readFileSync(path.join(directory, 'ios/Podfile.properties.json'), 'utf8');
  const project = readFileSync(IOSConfig.Paths.getPBXProjectPath(directory), 'utf8');
  return [
    [
      `pods to target iOS ${IOS_TARGET}`,
      podProperties.includes(`"ios.deploymentTarget": "${IOS_TARGET}"`),
    ],
    [
      `the app to target iOS ${IOS_TARGET}`,
      project.includes(`IPHONEOS_DEPLOYMENT_TARGET = ${IOS_TARGET};`),
    ],
    [
      'the app to bundle a privacy manifest',
      project.includes('PrivacyInfo.xcprivacy in Resources'),
    ],
  ];
}

async function checkManifest(directory: string): Promise<Expectation[]> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
    await AndroidConfig.Paths.getAndroidManifestAsync(directory),
  );
  const entries = (document.manifest['uses-permission'] ?? []).map((entry) => entry.$);
  const requested = entries
    .filter((entry) => entry['tools:node'] !== 'remove')
    .map((entry) => entry['android:name']);
  const removed = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const arCoreMode = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    document,
    'com.google.ar.core',
  );
  const intentFilters =
    AndroidConfig.Manifest.getMainActivityOrThrow(document)['intent-filter'] ?? [];
  const verifiedHosts = intentFilters
    .filter((filter) => filter.$?.['android:autoVerify'] === 'true')
    .flatMap((filter) => filter.data ?? [])
    .map((data) => data.$['android:host']);

  return [
    ['the manifest to request CAMERA', requested.includes('android.permission.CAMERA')],
    ['the manifest to remove RECORD_AUDIO', removed.includes('android.permission.RECORD_AUDIO')],
    ...requested.map((name): Expectation => [
      `the manifest not to request ${name}`,
      ALLOWED_ANDROID_PERMISSIONS.includes(name),
    ]),
    [`the manifest to verify links to ${LINK_HOST}`, verifiedHosts.includes(LINK_HOST)],
    ['the manifest to declare ARCore as optional', arCoreMode === 'optional'],
    [
      'the manifest to require no hardware feature',
      (document.manifest['uses-feature'] ?? []).every(({ $ }) => $['android:required'] === 'false'),
    ],
  ];
}

function checkAutolinking(directory: string, moduleClasses: NativeModuleClass[]): Expectation[] {
  const resolveModules = (platform: string) =>
    runPackageCommand(directory, [
      'expo-modules-autolinking',
      'resolve',
      '--json',
      '--platform',
      platform,
    ]);
  const resolvedJson = { swift: resolveModules('apple'), kotlin: resolveModules('android') };

  return [
    ...moduleClasses.map(({ language, className }): Expectation => [
      `autolinking to resolve ${className}`,
      resolvedJson[language].includes(`"${className}"`),
    ]),
    // Autolinking ignores the dependencies of the dev workspace.
    [
      'autolinking to resolve expo-dev-launcher',
      Object.values(resolvedJson).every((json) => json.includes('"expo-dev-launcher"')),
    ],
  ];
}
