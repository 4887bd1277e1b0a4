import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModelCard } from '@/components/ModelCard';
import { ModelGrid } from '@/components/ModelGrid';
import { SearchField } from '@/components/SearchField';
import { TabScreen } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import type { Sample } from '@/domain/sample/sample';
import { EMPTY_SAMPLE_QUERY, querySamples } from '@/domain/sample/sampleQuery';
import { FEATURED_SAMPLE_ID, findSample, SAMPLES } from '@/services/sampleCatalog';
import { spacing } from '@/theme/tokens';

import { CategoryChips } from './CategoryChips';
import { FeaturedSample } from './FeaturedSample';
import { NoResults } from './NoResults';

export function ExploreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState(EMPTY_SAMPLE_QUERY);

  const isSearching = query.searchText.trim() !== '';
  const matches = querySamples(SAMPLES, query);
  const featuredSample = isSearching || query.category ? undefined : findSample(FEATURED_SAMPLE_ID);
  const browsingTitle = query.category
    ? t(`explore.categories.${query.category}`)
    : t('explore.collection');

  const openSample = useCallback(
    (sample: Sample) => {
      navigation.navigate('SampleDetail', { sampleId: sample.id });
    },
    [navigation],
  );
  const renderCard = useCallback(
    (sample: Sample) => (
      <ModelCard
        name={sample.name}
        sizeCm={sample.sizeCm}
        thumbnail={sample.assets.thumbnail}
        onPress={() => {
          openSample(sample);
        }}
      />
    ),
    [openSample],
  );

  return (
    <TabScreen title={t('explore.title')}>
      <ModelGrid
        items={matches.filter((sample) => sample !== featuredSample)}
        renderCard={renderCard}
        emptyState={<NoResults query={query} onChangeQuery={setQuery} />}
        header={
          <>
            <SearchField
              label={t('explore.search')}
              value={query.searchText}
              onChangeText={(searchText) => {
                setQuery({ ...query, searchText });
              }}
            />
            <CategoryChips
              selectedCategory={query.category}
              onSelect={(category) => {
                setQuery({ ...query, category });
              }}
            />
            {featuredSample && (
              <FeaturedSample
                sample={featuredSample}
                onPress={() => {
                  openSample(featuredSample);
                }}
              />
            )}
            {matches.length > 0 && (
              <View style={styles.gridTitle}>
                <Text role="heading" variant="heading">
                  {isSearching ? t('explore.results') : browsingTitle}
                </Text>
                <Text variant="caption" color="textSecondary" aria-live="polite">
                  {t('explore.itemCount', { count: matches.length })}
                </Text>
              </View>
            )}
          </>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  gridTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
});
