import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ThumbnailStrip } from '@/components/ThumbnailStrip';
import { queryModels } from '@/domain/model/modelQuery';
import { useServices, useStores } from '@/hooks/useAppContext';

interface ModelPickerSheetProps {
  onPick: (imageUri: string) => void;
  onClose: () => void;
}

export function ModelPickerSheet({ onPick, onClose }: ModelPickerSheetProps) {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const navigation = useNavigation();
  const stores = useStores();
  const models = useStore(stores.models, (state) => state.records);
  const categories = useStore(stores.categories, (state) => state.records);
  const [searchText, setSearchText] = useState('');

  const matches = queryModels(models.values(), categories, {
    searchText,
    categoryId: null,
    sortOrder: 'newest',
  });
  const tiles = matches.flatMap(({ id, name, thumbnailPath }) => {
    if (thumbnailPath === null) return [];
    const uri = fileStorage.getUri(thumbnailPath);
    const onPress = () => {
      onClose();
      onPick(uri);
    };
    return [{ id, name, source: { uri }, onPress }];
  });

  return (
    <Sheet title={t('view.modelPicker.title')} onClose={onClose}>
      {models.size > 0 && (
        <SearchField
          label={t('view.modelPicker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {tiles.length > 0 ? (
        <ThumbnailStrip tiles={tiles} />
      ) : (
        <Text color="textSecondary">
          {t(searchText ? 'view.modelPicker.noMatches' : 'view.modelPicker.empty')}
        </Text>
      )}
      {models.size === 0 && (
        <Button
          label={t('view.modelPicker.openModels')}
          onPress={() => {
            onClose();
            navigation.navigate('Tabs', { screen: 'Models' });
          }}
        />
      )}
    </Sheet>
  );
}
