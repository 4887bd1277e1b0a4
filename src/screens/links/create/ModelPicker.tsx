import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { formatSize } from '@/domain/length';
import { getTrueSizeCm, type Model } from '@/domain/model/model';
import { queryModels } from '@/domain/model/modelQuery';
import { useStores } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { useModelThumbnail } from '@/hooks/useModelThumbnail';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/useTheme';

import { SelectionMark, toggleId } from '../SelectionMark';

const TILE_WIDTH = 124;
const MIN_SEARCHABLE_MODEL_COUNT = 9;

interface ModelPickerProps {
  selectedIds: readonly string[];
  error: string | undefined;
  onChange: (modelIds: string[]) => void;
}

export function ModelPicker({ selectedIds, error, onChange }: ModelPickerProps) {
  const { t } = useTranslation();
  const stores = useStores();
  const records = useStore(stores.models, (models) => models.records);
  const categories = useStore(stores.categories, (state) => state.records);
  const [searchText, setSearchText] = useState('');
  // The models that the screen opened with come first, and tiles never move under a finger.
  const [leadingIds] = useState(() => new Set(selectedIds));

  const models = useMemo(
    () =>
      queryModels(records.values(), categories, {
        searchText,
        categoryId: null,
        sortOrder: 'newest',
      }).sort(
        (first, second) => Number(leadingIds.has(second.id)) - Number(leadingIds.has(first.id)),
      ),
    [records, categories, searchText, leadingIds],
  );
  const isEverySelected = models.every(({ id }) => selectedIds.includes(id));

  return (
    <View style={styles.picker}>
      <View style={styles.heading}>
        <Text
          variant="bodyStrong"
          color={error ? 'danger' : 'textPrimary'}
          aria-live="polite"
          style={styles.summary}
        >
          {error ??
            (selectedIds.length === 0
              ? t('links.create.modelsHint')
              : t('links.create.modelsSelected', { count: selectedIds.length }))}
        </Text>
        {models.length > 1 && (
          <Button
            label={t(isEverySelected ? 'links.create.selectNone' : 'links.create.selectAll')}
            variant="ghost"
            isCompact
            style={styles.selectAll}
            onPress={() => {
              onChange(
                isEverySelected
                  ? []
                  : [...new Set([...selectedIds, ...models.map(({ id }) => id)])],
              );
            }}
          />
        )}
      </View>
      {records.size >= MIN_SEARCHABLE_MODEL_COUNT && (
        <SearchField
          label={t('links.create.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {models.length === 0 && <Text color="textSecondary">{t('links.create.noMatches')}</Text>}
      <View style={styles.tiles}>
        <FlashList
          horizontal
          data={models}
          keyExtractor={(model) => model.id}
          renderItem={({ item }) => (
            <ModelTile
              model={item}
              isSelected={selectedIds.includes(item.id)}
              onPress={() => {
                onChange(toggleId(selectedIds, item.id));
              }}
            />
          )}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.tileContent}
        />
      </View>
    </View>
  );
}

interface ModelTileProps {
  model: Model;
  isSelected: boolean;
  onPress: () => void;
}

function ModelTile({ model, isSelected, onPress }: ModelTileProps) {
  const size = formatSize(getTrueSizeCm(model), useLengthUnit());
  return (
    <Touchable
      role="checkbox"
      label={model.name}
      details={[size]}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <Thumbnail source={useModelThumbnail(model)} style={styles.thumbnail}>
        <ColorSchemeContext value="light">
          <SelectionMark isSelected={isSelected} style={styles.mark} />
        </ColorSchemeContext>
      </Thumbnail>
      <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {model.name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {size}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  summary: { flex: 1 },
  selectAll: { marginRight: -spacing.md },
  tiles: { marginHorizontal: -spacing.page },
  tileContent: { paddingHorizontal: spacing.page },
  tile: { width: TILE_WIDTH, marginRight: spacing.md },
  thumbnail: { width: TILE_WIDTH, marginBottom: spacing.sm },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
