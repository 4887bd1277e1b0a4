import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface SheetLayerProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Renders above every screen. On iOS a `Modal` is a presented view controller, and presenting the
 * next sheet or a system picker while it is dismissing fails, so a window overlay is used there.
 */
export function SheetLayer({ label, onRequestClose, children }: SheetLayerProps) {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>{children}</GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
