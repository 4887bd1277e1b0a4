import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

const TAB_HEIGHT = 54;

/** Returns the height that the floating tab bar covers, including the home indicator. */
export function useTabBarHeight(): number {
  return TAB_HEIGHT + Math.max(useSafeAreaInsets().bottom, spacing.xs);
}
