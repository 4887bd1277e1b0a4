import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Frame from 'lucide-react-native/icons/frame';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { FormScrollView } from '@/components/FormScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { CENTERED_CROP } from '@/domain/viewItem/crop';
import { VIEW_MODES, type ViewItem, type ViewMode } from '@/domain/viewItem/viewItem';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { DraftActions } from './DraftActions';
import { FavoritesStrip } from './FavoritesStrip';
import { ItemPreview } from './ItemPreview';
import { PhotoSources } from './PhotoSources';
import { SizeFields } from './SizeFields';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useSizeForm } from './useSizeForm';

const MODE_ICONS = { rug: RectangleVertical, clock: Clock, painting: Frame };

export function ViewScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const tabBarHeight = useTabBarHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { imageEditor } = useServices();
  const { showError } = useToast();
  const photo = useStore(useStores().viewItems, (state) => state.photo);
  const [mode, setMode] = useState<ViewMode>('rug');
  const [isImporting, setIsImporting] = useState(false);
  const sizeForm = useSizeForm(mode, useLengthUnit());
  const { size } = sizeForm;
  const shape = { aspectRatio: size.widthCm / size.heightCm, isRound: mode === 'clock' };

  async function importPhoto(uri: string): Promise<void> {
    setIsImporting(true);
    try {
      const image = await imageEditor.importImage(uri);
      navigation.navigate('ViewCrop', { photo: { image, crop: CENTERED_CROP }, shape });
    } catch (error) {
      showError(error);
    }
    setIsImporting(false);
  }

  function placeItem({ id }: ViewItem): void {
    Keyboard.dismiss();
    navigation.navigate('ArPlacement', { source: { kind: 'viewItem', viewItemId: id } });
  }

  function checkRugFit(rug: ViewItem): void {
    Keyboard.dismiss();
    navigation.navigate('FitCheck', { source: { kind: 'rug', rug } });
  }

  return (
    <TabScreen title={t('common.tabs.View')}>
      <FormScrollView contentContainerStyle={styles.content}>
        <SegmentedControl
          label={t('view.modeLabel')}
          options={VIEW_MODES.map((value) => ({
            value,
            label: t(`view.modes.${value}`),
            icon: MODE_ICONS[value],
          }))}
          value={mode}
          onChange={setMode}
        />
        <ItemPreview
          mode={mode}
          size={size}
          photo={photo}
          isLoading={isImporting}
          onCrop={() => {
            if (photo) navigation.navigate('ViewCrop', { photo, shape });
          }}
        />
        <PhotoSources
          onOpenCamera={() => {
            navigation.navigate('ViewCamera', { shape });
          }}
          onPick={(uri) => void importPhoto(uri)}
        />
        <SizeFields mode={mode} form={sizeForm} />
        <FavoritesStrip onPlace={placeItem} onCheckFit={checkRugFit} />
      </FormScrollView>
      <View
        style={[
          styles.footer,
          { paddingBottom: spacing.sm + (isKeyboardVisible ? 0 : tabBarHeight) },
        ]}
      >
        <DraftActions
          draft={photo && sizeForm.isValid ? { mode, ...size, ...photo } : null}
          onPlace={placeItem}
          onCheckFit={mode === 'rug' ? checkRugFit : undefined}
        />
      </View>
    </TabScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  footer: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
