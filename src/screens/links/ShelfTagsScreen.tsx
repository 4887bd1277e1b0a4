import { FlashList } from '@shopify/flash-list';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PinnedFooter } from '@/components/PinnedFooter';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatSize } from '@/domain/length';
import { getCurrentStatus } from '@/domain/link/linkRules';
import { TAGS_PER_PAGE } from '@/domain/link/shelfTagSheet';
import { useLinks } from '@/hooks/queries/linkQueries';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import type { Link } from '@/services/api/types';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { describeLink } from './linkDisplay';
import { LinkThumbnail } from './LinkThumbnail';
import { SelectionMark, toggleId } from './SelectionMark';
import { ExpiryNotice } from './tags/ExpiryNotice';
import { useShelfTagExport } from './tags/useShelfTagExport';
import { useServerTimeMs } from './useServerTime';

/** `linkIds` are selected at first. Without them, every active link is. */
export function ShelfTagsScreen({ linkIds }: { linkIds?: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const serverTimeMs = useServerTimeMs();
  const tagExport = useShelfTagExport();
  const links = (useLinks().data ?? []).filter(
    (link) => getCurrentStatus(link, serverTimeMs) === 'active',
  );
  const allIds = links.map(({ id }) => id);
  const [selectedIds = allIds, setSelectedIds] = useState(linkIds);
  const selectedLinks = links.filter(({ id }) => selectedIds.includes(id));
  const isEverySelected = selectedLinks.length === links.length;

  if (links.length === 0) {
    return (
      <Screen title={t('links.tags.title')}>
        <EmptyState
          icon={Printer}
          title={t('links.tags.emptyTitle')}
          message={t('links.tags.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={t('links.tags.title')}
        actions={
          <Button
            label={t(isEverySelected ? 'links.create.selectNone' : 'links.create.selectAll')}
            variant="ghost"
            isCompact
            onPress={() => {
              setSelectedIds(isEverySelected ? [] : allIds);
            }}
          />
        }
      />
      <FlashList
        data={links}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={(link) => link.id}
        renderItem={({ item }) => (
          <TagRow
            link={item}
            serverTimeMs={serverTimeMs}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => {
              setSelectedIds(toggleId(selectedIds, item.id));
            }}
          />
        )}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.message}>
            {t('links.tags.message', { count: TAGS_PER_PAGE })}
          </Text>
        }
        contentContainerStyle={styles.content}
      />
      <PinnedFooter>
        <ExpiryNotice links={selectedLinks} />
        <Button
          label={t('links.tags.submit', { count: selectedLinks.length })}
          icon={Printer}
          isDisabled={selectedLinks.length === 0}
          isLoading={tagExport.isPending}
          onPress={() => {
            tagExport.mutate(selectedLinks);
          }}
        />
      </PinnedFooter>
    </View>
  );
}

interface TagRowProps {
  link: Link;
  serverTimeMs: number;
  isSelected: boolean;
  onPress: () => void;
}

function TagRow({ link, serverTimeMs, isSelected, onPress }: TagRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = useLengthUnit();
  const { timeText, endingCause } = describeLink(link, serverTimeMs, t);
  const details = [
    formatSize(link, unit),
    endingCause ? t(`links.ending.${endingCause}`) : t('links.timeLeft', { time: timeText }),
  ];

  return (
    <Touchable
      role="checkbox"
      label={link.modelName}
      details={details}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <LinkThumbnail modelId={link.modelId} width={60} />
      <View style={styles.texts}>
        <Text variant="bodyLargeStrong" numberOfLines={2}>
          {link.modelName}
        </Text>
        <Text variant="caption" color={endingCause ? 'warning' : 'textSecondary'}>
          {details.join(' · ')}
        </Text>
      </View>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
  message: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
}));
