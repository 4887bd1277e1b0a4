import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ViewItem } from '@/domain/viewItem/viewItem';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { sortFavorites } from '@/stores/viewItemStore';
import { radius, spacing } from '@/theme/tokens';

import { FAVORITE_CARD_HEIGHT, FavoriteCard } from './FavoriteCard';
import { useViewItemLabel } from './useViewItemLabel';

interface FavoritesStripProps {
  onPlace: (item: ViewItem) => void;
  onCheckFit: (rug: ViewItem) => void;
}

export function FavoritesStrip({ onPlace, onCheckFit }: FavoritesStripProps) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const getItemLabel = useViewItemLabel();
  const { status, records, corruptPaths, load, removeFavorite } = useStore(useStores().viewItems);
  const [itemToRemove, setItemToRemove] = useState<ViewItem | null>(null);

  async function removeItem({ id }: ViewItem): Promise<void> {
    setItemToRemove(null);
    await removeFavorite(id);
    showSuccess(t('view.favorites.removed'));
  }

  return (
    <Section title={t('view.favorites.title')}>
      {status === 'loading' && <Skeleton style={styles.skeleton} />}
      {status === 'error' && (
        <Notice
          tone="danger"
          message={t('view.favorites.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void load().catch(showError) }}
        />
      )}
      {status === 'ready' && records.size === 0 && (
        <Text color="textSecondary">{t('view.favorites.empty')}</Text>
      )}
      {records.size > 0 && (
        <FlatList
          horizontal
          data={sortFavorites(records)}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => (
            <FavoriteCard
              item={item}
              onPlace={() => {
                onPlace(item);
              }}
              onCheckFit={() => {
                onCheckFit(item);
              }}
              onRemove={() => {
                setItemToRemove(item);
              }}
            />
          )}
        />
      )}
      {corruptPaths.length > 0 && (
        <Notice
          tone="warning"
          message={t('view.favorites.unreadable', { count: corruptPaths.length })}
        />
      )}
      {itemToRemove && (
        <ConfirmSheet
          title={t('view.favorites.removeTitle')}
          message={t('view.favorites.removeMessage', { item: getItemLabel(itemToRemove) })}
          confirmLabel={t('view.favorites.removeConfirm')}
          isDestructive
          onConfirm={() => void removeItem(itemToRemove).catch(showError)}
          onClose={() => {
            setItemToRemove(null);
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: 190, height: FAVORITE_CARD_HEIGHT, borderRadius: radius.card },
  strip: { flexGrow: 0, marginHorizontal: -spacing.page },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
