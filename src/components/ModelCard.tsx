import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSize, type SizeCm } from '@/domain/length';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { radius, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

/** Two cards share the screen's width. */
const MAX_FONT_SCALE = 1.5;

interface ModelCardProps {
  name: string;
  /** The true size, with any scale applied. */
  sizeCm: SizeCm;
  thumbnail: ImageProps['source'];
  onPress: () => void;
  /** Sits in the picture's top right corner. */
  badge?: ReactNode;
  /** Sits below the size. */
  children?: ReactNode;
  /** What `badge` and `children` show, in words for a screen reader. */
  details?: readonly (string | undefined)[];
}

export function ModelCard({
  name,
  sizeCm,
  thumbnail,
  onPress,
  badge,
  children,
  details = [],
}: ModelCardProps) {
  const sizeText = formatSize(sizeCm, useLengthUnit());
  return (
    <Touchable label={name} details={[sizeText, ...details]} onPress={onPress} style={styles.card}>
      <Thumbnail source={thumbnail} style={styles.thumbnail}>
        <View style={styles.badge}>{badge}</View>
      </Thumbnail>
      <View>
        <Text variant="bodyLargeStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {sizeText}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  thumbnail: { width: '100%', borderRadius: radius.card },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
});
