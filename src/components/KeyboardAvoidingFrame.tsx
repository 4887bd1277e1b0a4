import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps `children` above the keyboard. It must span the window, and `children` must end with the
 * bottom inset, which the keyboard covers. Edge-to-edge Android does not resize the window, so
 * both platforms need the padding.
 */
export function KeyboardAvoidingFrame(props: Pick<ViewProps, 'style' | 'children'>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} {...props} />
  );
}
