import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { EMPTY_SAMPLE_QUERY, querySamples, type SampleQuery } from '@/domain/sample/sampleQuery';
import { SAMPLES } from '@/services/sampleCatalog';

interface NoResultsProps {
  query: SampleQuery;
  onChangeQuery: (query: SampleQuery) => void;
}

/** Offers the smallest change to `query` that has results. */
export function NoResults({ query, onChangeQuery }: NoResultsProps) {
  const { t } = useTranslation();
  const allCategoriesQuery = { ...query, category: null };
  const { message, actionLabel, nextQuery } =
    query.category && querySamples(SAMPLES, allCategoriesQuery).length > 0
      ? {
          message: t('explore.noResults.otherCategories', {
            category: t(`explore.categories.${query.category}`),
          }),
          actionLabel: t('explore.noResults.searchAll'),
          nextQuery: allCategoriesQuery,
        }
      : {
          message: t('explore.noResults.message'),
          actionLabel: t('explore.noResults.showAll'),
          nextQuery: EMPTY_SAMPLE_QUERY,
        };

  return (
    <EmptyState icon={SearchX} title={t('explore.noResults.title')} message={message}>
      <Button
        label={actionLabel}
        variant="secondary"
        onPress={() => {
          onChangeQuery(nextQuery);
        }}
      />
    </EmptyState>
  );
}
