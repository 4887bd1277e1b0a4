import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { FormScrollView } from './FormScrollView';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { PinnedFooter } from './PinnedFooter';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  title?: string;
  headerActions?: ReactNode;
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A pushed screen: back button and title, content that scrolls above the keyboard, and a footer. */
export function Screen({ title, headerActions, footer, refreshControl, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingFrame style={styles.screen}>
      <ScreenHeader title={title} actions={headerActions} />
      <FormScrollView
        // Lets a hardware keyboard scroll content that holds no control.
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </FormScrollView>
      {footer && <PinnedFooter>{footer}</PinnedFooter>}
    </KeyboardAvoidingFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.page,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
}));
