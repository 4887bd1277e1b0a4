import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import type { Category } from '@/domain/category/category';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { CATEGORY_COLOR_VALUES } from '@/theme/categoryColors';
import { radius } from '@/theme/tokens';

import { CategorySheet } from './CategorySheet';
import { useSortedCategories } from './useSortedCategories';

type OpenSheet = { kind: 'create' } | { kind: 'edit' | 'delete'; category: Category };

export function CategoriesScreen() {
  const { t } = useTranslation();
  const stores = useStores();
  const toast = useToast();
  const categories = useSortedCategories();
  const models = useStore(stores.models, (state) => state.records);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const countModels = (category: Category) =>
    [...models.values()].filter(({ categoryId }) => categoryId === category.id).length;

  function closeSheet() {
    setSheet(null);
  }

  async function deleteCategory(category: Category) {
    closeSheet();
    await stores.categories.getState().deleteCategory(category.id);
    toast.showSuccess(t('models.categories.deleted'));
  }

  return (
    <Screen
      title={t('models.categories.title')}
      footer={
        <Button
          label={t('models.categories.create')}
          icon={Plus}
          onPress={() => {
            setSheet({ kind: 'create' });
          }}
        />
      }
    >
      {categories.length === 0 ? (
        <EmptyState
          icon={Tags}
          title={t('models.categories.emptyTitle')}
          message={t('models.categories.emptyMessage')}
        />
      ) : (
        <ListGroup>
          {categories.map((category) => (
            <ListRow
              key={category.id}
              label={category.name}
              description={t('models.count', { count: countModels(category) })}
              trailing={
                <View
                  style={[styles.dot, { backgroundColor: CATEGORY_COLOR_VALUES[category.color] }]}
                />
              }
              onPress={() => {
                setSheet({ kind: 'edit', category });
              }}
            />
          ))}
        </ListGroup>
      )}

      {sheet?.kind === 'create' && <CategorySheet onClose={closeSheet} />}
      {sheet?.kind === 'edit' && (
        <CategorySheet
          category={sheet.category}
          onDelete={() => {
            setSheet({ kind: 'delete', category: sheet.category });
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'delete' && (
        <ConfirmSheet
          title={t('models.categories.deleteTitle', { name: sheet.category.name })}
          message={t('models.categories.deleteMessage')}
          confirmLabel={t('models.categories.delete')}
          isDestructive
          onConfirm={() => void deleteCategory(sheet.category).catch(toast.showError)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: { width: 20, height: 20, borderRadius: radius.pill },
});
