import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Check from 'lucide-react-native/icons/check';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { MODEL_SORT_ORDERS, type ModelQuery } from '@/domain/model/modelQuery';
import { CATEGORY_COLOR_VALUES } from '@/theme/categoryColors';
import { spacing } from '@/theme/tokens';

import { useSortedCategories } from '../categories/useSortedCategories';

interface ModelFiltersProps {
  query: ModelQuery;
  onChange: (changes: Partial<ModelQuery>) => void;
}

export function ModelFilters({ query, onChange }: ModelFiltersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useSortedCategories();
  const [isSortOpen, setIsSortOpen] = useState(false);

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label={t('models.search')}
          value={query.searchText}
          onChangeText={(searchText) => {
            onChange({ searchText });
          }}
          style={styles.search}
        />
        <IconButton
          icon={ArrowDownUp}
          label={t('models.sort.title')}
          onPress={() => {
            setIsSortOpen(true);
          }}
        />
        <IconButton
          icon={Tags}
          label={t('models.categories.title')}
          onPress={() => {
            navigation.navigate('Categories');
          }}
        />
      </View>
      {categories.length > 0 && (
        <ChipRow>
          <Chip
            label={t('models.allCategories')}
            isSelected={query.categoryId === null}
            onPress={() => {
              onChange({ categoryId: null });
            }}
          />
          {categories.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              dotColor={CATEGORY_COLOR_VALUES[color]}
              isSelected={query.categoryId === id}
              onPress={() => {
                onChange({ categoryId: id });
              }}
            />
          ))}
        </ChipRow>
      )}
      <ActionSheet
        isVisible={isSortOpen}
        title={t('models.sort.title')}
        onClose={() => {
          setIsSortOpen(false);
        }}
        actions={MODEL_SORT_ORDERS.map((sortOrder) => ({
          label: t(`models.sort.${sortOrder}`),
          trailingLabel: sortOrder === query.sortOrder ? t('models.sort.selected') : undefined,
          trailing: sortOrder === query.sortOrder && (
            <View role="img" aria-label={t('models.sort.selected')}>
              <Icon icon={Check} color="accentText" />
            </View>
          ),
          onPress: () => {
            onChange({ sortOrder });
          },
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
