import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { getCurrentStatus, LINK_STATUSES, type LinkStatus } from '@/domain/link/linkRules';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import type { Link } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { useServerTimeMs } from '../useServerTime';
import { LinkRow } from './LinkRow';

interface LinkListProps {
  links: readonly Link[];
  notice: ReactNode;
  refreshControl: ScrollViewProps['refreshControl'];
}

export function LinkList({ links, notice, refreshControl }: LinkListProps) {
  const { t } = useTranslation();
  const serverTimeMs = useServerTimeMs();
  const paddingBottom = useTabBarHeight();
  const [chosenStatus, setChosenStatus] = useState<LinkStatus | null>(null);

  const allLinksFilter = { status: null, label: t('links.list.all'), links };
  const statusFilters = LINK_STATUSES.map((status) => ({
    status,
    label: t(`links.status.${status}`),
    links: links.filter((link) => getCurrentStatus(link, serverTimeMs) === status),
  })).filter((filter) => filter.links.length > 0);
  // The last link with the chosen status can leave it, and then the whole list is shown.
  const activeFilter =
    statusFilters.find(({ status }) => status === chosenStatus) ?? allLinksFilter;

  return (
    <FlashList
      data={activeFilter.links}
      keyExtractor={(link) => link.id}
      renderItem={({ item }) => <LinkRow link={item} serverTimeMs={serverTimeMs} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice}
          <ChipRow>
            {[allLinksFilter, ...statusFilters].map((filter) => (
              <Chip
                key={filter.label}
                label={t('links.list.filter', { label: filter.label, count: filter.links.length })}
                isSelected={filter === activeFilter}
                onPress={() => {
                  setChosenStatus(filter.status);
                }}
              />
            ))}
          </ChipRow>
        </View>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.page, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
});
