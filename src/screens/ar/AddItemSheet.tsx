import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ThumbnailStrip, type ThumbnailTile } from '@/components/ThumbnailStrip';
import type { ArSource } from '@/domain/ar/arSource';
import { normalizeSearchText } from '@/domain/searchText';
import { formatViewItemSize } from '@/domain/viewItem/viewItemSize';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { SAMPLES } from '@/services/sampleCatalog';
import { sortFavorites } from '@/stores/viewItemStore';

interface AddItemSheetProps {
  onChoose: (source: ArSource) => void;
  onClose: () => void;
}

export function AddItemSheet({ onChoose, onClose }: AddItemSheetProps) {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const stores = useStores();
  const favorites = useStore(stores.viewItems, (state) => state.records);
  const models = useStore(stores.models, (state) => state.records);
  const unit = useLengthUnit();
  const [searchText, setSearchText] = useState('');

  const searchTerm = normalizeSearchText(searchText).trim();
  const getImageSource = (path: string | null) =>
    path === null ? null : { uri: fileStorage.getUri(path) };
  const createTile = (
    id: string,
    name: string,
    image: ThumbnailTile['source'],
    source: ArSource,
  ) => ({
    id,
    name,
    source: image,
    onPress: () => {
      onClose();
      onChoose(source);
    },
  });

  const sections = [
    {
      title: t('ar.add.favorites'),
      tiles: sortFavorites(favorites).map((item) => ({
        ...createTile(item.id, t(`view.modes.${item.mode}`), getImageSource(item.imageUri), {
          kind: 'viewItem',
          viewItemId: item.id,
        }),
        caption: formatViewItemSize(item.mode, item, unit),
      })),
    },
    {
      title: t('ar.add.models'),
      tiles: [...models.values()]
        .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
        .map(({ id, name, thumbnailPath }) =>
          createTile(id, name, getImageSource(thumbnailPath), { kind: 'model', modelId: id }),
        ),
    },
    {
      title: t('ar.add.samples'),
      tiles: SAMPLES.map(({ id, name, assets }) =>
        createTile(id, name, assets.thumbnail, { kind: 'sample', sampleId: id }),
      ),
    },
  ]
    .map(({ title, tiles }) => ({
      title,
      tiles: tiles.filter(({ name }) => normalizeSearchText(name).includes(searchTerm)),
    }))
    .filter(({ tiles }) => tiles.length > 0);

  return (
    <Sheet title={t('ar.add.title')} onClose={onClose}>
      <SearchField label={t('ar.add.search')} value={searchText} onChangeText={setSearchText} />
      {sections.map(({ title, tiles }) => (
        <Section key={title} title={title}>
          <ThumbnailStrip tiles={tiles} />
        </Section>
      ))}
      {sections.length === 0 && <Text color="textSecondary">{t('ar.add.noMatches')}</Text>}
    </Sheet>
  );
}
