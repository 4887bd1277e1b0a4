import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CameraOverlay } from '@/components/CameraOverlay';
import { FocusedStatusBar } from '@/components/FocusedStatusBar';
import { radius, spacing } from '@/theme/tokens';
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
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      {feed}
      <CameraOverlay hint={hint} bottomGap={spacing.md}>
        <View style={styles.panel}>{children}</View>
      </CameraOverlay>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.glass,
  },
}));
