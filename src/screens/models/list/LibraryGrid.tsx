import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ModelGrid } from '@/components/ModelGrid';
import type { Model } from '@/domain/model/model';
import { queryModels, type ModelQuery } from '@/domain/model/modelQuery';
import { useStores } from '@/hooks/useAppContext';

import { LibraryCard } from './LibraryCard';
import { LibraryNotices } from './LibraryNotices';
import { ModelFilters } from './ModelFilters';

const NO_FILTER = { searchText: '', categoryId: null };

export function LibraryGrid({ refreshControl }: Pick<ScrollViewProps, 'refreshControl'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const models = useStore(stores.models, (state) => state.records);
  const categories = useStore(stores.categories, (state) => state.records);
  const [chosenQuery, setChosenQuery] = useState<ModelQuery>({ ...NO_FILTER, sortOrder: 'newest' });

  // The chosen category may have been deleted since.
  const query = useMemo(
    () => ({
      ...chosenQuery,
      categoryId: categories.get(chosenQuery.categoryId ?? '')?.id ?? null,
    }),
    [chosenQuery, categories],
  );
  const matches = useMemo(
    () => queryModels(models.values(), categories, query),
    [models, categories, query],
  );

  function changeQuery(changes: Partial<ModelQuery>) {
    setChosenQuery((previous) => ({ ...previous, ...changes }));
  }

  return (
    <ModelGrid
      items={matches}
      renderCard={renderCard}
      refreshControl={refreshControl}
      header={
        <>
          <LibraryNotices />
          <ModelFilters query={query} onChange={changeQuery} />
        </>
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('models.noMatch.title')}
          message={t('models.noMatch.message')}
        >
          <Button
            label={t('models.noMatch.clear')}
            variant="secondary"
            onPress={() => {
              changeQuery(NO_FILTER);
            }}
          />
        </EmptyState>
      }
    />
  );
}

function renderCard(model: Model) {
  return <LibraryCard model={model} />;
}
