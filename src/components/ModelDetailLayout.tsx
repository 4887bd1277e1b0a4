import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { FocusedStatusBar } from './FocusedStatusBar';
import { FormScrollView } from './FormScrollView';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { PinnedFooter } from './PinnedFooter';
import { BackButton } from './ScreenHeader';

interface ModelDetailLayoutProps {
  preview: ReactNode;
  /** `overlay` icon buttons at the top right. */
  actions?: ReactNode;
  footer: ReactNode;
  /** A change scrolls the details back to their start. */
  contentKey?: string;
  children: ReactNode;
}

const PREVIEW_HEIGHT_FRACTION = 0.44;

/**
 * A full-bleed preview above scrolling details. The preview is outside the scroll view, so that a
 * drag on it always orbits, and it gives way to the keyboard.
 */
export function ModelDetailLayout({
  preview,
  actions,
  footer,
  contentKey,
  children,
}: ModelDetailLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION + radius.sheet;

  return (
    <KeyboardAvoidingFrame style={styles.screen}>
      <FocusedStatusBar style="dark" />
      <View style={[styles.preview, { flexBasis: previewHeight, paddingTop: insets.top }]}>
        {preview}
      </View>
      <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
        <BackButton variant="overlay" />
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={styles.details}>
        <FormScrollView key={contentKey} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
      </View>
      <PinnedFooter>{footer}</PinnedFooter>
    </KeyboardAvoidingFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  preview: { flexShrink: 1, paddingBottom: radius.sheet, backgroundColor: colors.modelBackdrop },
  toolbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  details: {
    flex: 1,
    minHeight: 200,
    marginTop: -radius.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, padding: spacing.page },
}));
