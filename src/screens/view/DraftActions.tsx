import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { ViewItem } from '@/domain/viewItem/viewItem';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { ViewItemDraft } from '@/stores/viewItemStore';
import { spacing } from '@/theme/tokens';

interface DraftActionsProps {
  /** Null while the photo is missing or the size is invalid. */
  draft: ViewItemDraft | null;
  onPlace: (item: ViewItem) => void;
  /** Absent for an item that hangs on a wall. */
  onCheckFit?: (item: ViewItem) => void;
}

export function DraftActions({ draft, onPlace, onCheckFit }: DraftActionsProps) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const { records, createItem, addFavorite, removeFavorite } = useStore(useStores().viewItems);
  const [itemsByDraft, setItemsByDraft] = useState<ReadonlyMap<string, ViewItem>>(new Map());
  const [isBusy, setIsBusy] = useState(false);

  // An unchanged draft maps to one item, so that the star shows whether it is a favorite.
  const draftKey = JSON.stringify(draft);
  const existingItem = itemsByDraft.get(draftKey);
  const isFavorite = existingItem !== undefined && records.has(existingItem.id);

  async function runWithItem(action: (item: ViewItem) => Promise<void> | void): Promise<void> {
    if (!draft) return;
    setIsBusy(true);
    try {
      const item = existingItem ?? (await createItem(draft));
      setItemsByDraft(new Map(itemsByDraft).set(draftKey, item));
      await action(item);
    } catch (error) {
      showError(error);
    }
    setIsBusy(false);
  }

  async function toggleFavorite(item: ViewItem): Promise<void> {
    await (isFavorite ? removeFavorite(item.id) : addFavorite(item));
    showSuccess(t(isFavorite ? 'view.favorites.removed' : 'view.favorites.added'));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Star}
        label={t(isFavorite ? 'view.favorites.unstar' : 'view.favorites.add')}
        color={isFavorite ? 'warning' : 'textPrimary'}
        isFilled={isFavorite}
        isDisabled={!draft || isBusy}
        onPress={() => void runWithItem(toggleFavorite)}
      />
      {onCheckFit && (
        <Button
          label={t('fit.check.title')}
          variant="secondary"
          isDisabled={!draft || isBusy}
          onPress={() => void runWithItem(onCheckFit)}
        />
      )}
      <Button
        label={t('view.place')}
        icon={Rotate3d}
        isDisabled={!draft}
        isLoading={isBusy}
        onPress={() => void runWithItem(onPlace)}
        style={styles.place}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  place: { flexGrow: 1 },
});
