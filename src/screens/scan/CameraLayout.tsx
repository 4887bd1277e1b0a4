import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/FocusedStatusBar';
import { IconButton } from '@/components/IconButton';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { ColorSchemeContext, createThemedStyles } from '@/theme/useTheme';

interface CameraLayoutProps {
  /** Fills the screen, under the controls. */
  feed: ReactNode;
  hint: ReactNode;
  /** The contents of the bottom panel. */
  children: ReactNode;
}

/** A full-screen camera with Close, one hint and a panel of controls. It is dark in both themes. */
export function CameraLayout(props: CameraLayoutProps) {
  return (
    <ColorSchemeContext value="dark">
      <DarkLayout {...props} />
    </ColorSchemeContext>
  );
}

function DarkLayout({ feed, hint, children }: CameraLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      {feed}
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
        </View>
        <View style={styles.panel}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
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
    paddingRight: MIN_TOUCH_SIZE + spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.glass,
  },
}));
