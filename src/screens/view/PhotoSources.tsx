import Box from 'lucide-react-native/icons/box';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/tokens';

import { ModelPickerSheet } from './ModelPickerSheet';

interface PhotoSourcesProps {
  onOpenCamera: () => void;
  onPick: (imageUri: string) => void;
}

export function PhotoSources({ onOpenCamera, onPick }: PhotoSourcesProps) {
  const { t } = useTranslation();
  const { photoPicker, linking } = useServices();
  const { showError } = useToast();
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const [isPickingModel, setIsPickingModel] = useState(false);

  async function pickFromLibrary(): Promise<void> {
    const result = await photoPicker.pickPhoto();
    setIsLibraryDenied(result.status === 'denied');
    if (result.status === 'picked') onPick(result.uri);
  }

  const sources = [
    { label: t('view.sources.camera'), icon: Camera, onPress: onOpenCamera },
    {
      label: t('view.sources.library'),
      icon: Images,
      onPress: () => void pickFromLibrary().catch(showError),
    },
    {
      label: t('view.sources.models'),
      icon: Box,
      onPress: () => {
        setIsPickingModel(true);
      },
    },
  ];

  return (
    <>
      <View style={styles.row}>
        {sources.map((source) => (
          <Button
            key={source.label}
            {...source}
            variant="secondary"
            isCompact
            style={styles.button}
          />
        ))}
      </View>
      {isLibraryDenied && (
        <Notice
          tone="warning"
          message={t('view.libraryDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void linking.openSettings() }}
        />
      )}
      {isPickingModel && (
        <ModelPickerSheet
          onPick={onPick}
          onClose={() => {
            setIsPickingModel(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
