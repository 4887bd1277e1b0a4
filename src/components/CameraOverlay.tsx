import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';

interface CameraOverlayProps {
  hint: ReactNode;
  /** A column of icon buttons opposite Close. */
  tools?: ReactNode;
  /** The gap between `children` and the safe area's bottom edge. */
  bottomGap: number;
  children: ReactNode;
}

/** Close and a hint at the top, and `children` at the bottom. Other touches reach the camera view. */
export function CameraOverlay({ hint, tools, bottomGap, children }: CameraOverlayProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const padding = { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + bottomGap };

  return (
    <View style={[styles.overlay, padding]}>
      <View style={styles.topRow}>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="overlay"
          onPress={() => {
            navigation.goBack();
          }}
        />
        <View style={styles.hint}>{hint}</View>
        <View style={styles.tools}>{tools}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  tools: { width: MIN_TOUCH_SIZE },
});
