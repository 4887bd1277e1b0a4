import type { ImageProps } from 'expo-image';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

export interface ThumbnailTile {
  id: string;
  name: string;
  /** A second line below a short `name`. */
  caption?: string;
  source: ImageProps['source'];
  onPress: () => void;
}

const TILE_WIDTH = 96;

/** One line of named pictures that scrolls from screen edge to screen edge. */
export function ThumbnailStrip({ tiles }: { tiles: readonly ThumbnailTile[] }) {
  return (
    <FlatList
      horizontal
      data={tiles}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: { name, caption, source, onPress } }) => (
        <Touchable
          label={caption === undefined ? name : `${name}, ${caption}`}
          onPress={onPress}
          style={styles.tile}
        >
          <Thumbnail source={source} />
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {caption === undefined ? name : `${name}\n${caption}`}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.page },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  tile: { width: TILE_WIDTH, gap: spacing.xs },
});
