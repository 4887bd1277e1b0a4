import { Image, type ImageProps } from 'expo-image';
import Box from 'lucide-react-native/icons/box';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';

interface ThumbnailProps {
  /** Null while the picture is not on this phone. */
  source: ImageProps['source'];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A model's square picture on the studio backdrop. `style` gives its width. */
export function Thumbnail({ source, style, children }: ThumbnailProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {source ? (
        <Image
          source={source}
          alt=""
          accessibilityLabel=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={Box} color="onModelBackdropSecondary" size={28} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.modelBackdrop,
  },
}));
