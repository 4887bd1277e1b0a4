import type { ConfigPlugin } from 'expo/config-plugins.js';

/** What the server stores for an account. Room plans count as environment scanning. */
const ACCOUNT_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'PurchaseHistory',
  'PhotosorVideos',
  'EnvironmentScanning',
  'OtherUserContent',
];

/** Apple's reason codes for the APIs that React Native and Expo's libraries call. */
const API_REASONS = {
  UserDefaults: 'CA92.1', // The app's own settings
  FileTimestamp: 'C617.1', // Files in the app's container
  SystemBootTime: '35F9.1', // Time between events in the app
  DiskSpace: 'E174.1', // Free space before a scan or an import
};

function describeDataType(name: string, purpose: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  };
}

/** Sets the content of the `PrivacyInfo.xcprivacy` that the App Store requires. */
const withPrivacyManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...ACCOUNT_DATA_TYPES.map((name) => describeDataType(name, 'AppFunctionality', true)),
        // Opening a share link adds to its view count.
        describeDataType('ProductInteraction', 'Analytics', false),
      ],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
});

export default withPrivacyManifest;
