import Slider from '@react-native-community/slider';
import { useNavigation } from '@react-navigation/native';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PinnedFooter } from '@/components/PinnedFooter';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import {
  CENTERED_CROP,
  MAX_CROP_ZOOM,
  MIN_CROP_ZOOM,
  zoomCrop,
  type Crop,
} from '@/domain/viewItem/crop';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { ViewPhoto } from '@/stores/viewItemStore';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { CropArea } from './CropArea';
import { fitFrame } from './CroppedImage';

export interface CropShape {
  /** Width divided by height. */
  aspectRatio: number;
  isRound: boolean;
}

export interface ViewCropParams {
  photo: ViewPhoto;
  shape: CropShape;
}

/** The share of the window's height that the header and footer leave for the frame. */
const FRAME_HEIGHT_RATIO = 0.52;

export function ViewCropScreen({ photo: initialPhoto, shape }: ViewCropParams) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const navigation = useNavigation();
  const { imageEditor } = useServices();
  const { viewItems } = useStores();
  const { showError } = useToast();
  const [photo, setPhoto] = useState(initialPhoto);
  const [isRotating, setIsRotating] = useState(false);
  const frame = fitFrame(shape.aspectRatio, {
    width: width - 2 * spacing.xxl,
    height: height * FRAME_HEIGHT_RATIO,
  });

  function changeCrop(getNext: (crop: Crop) => Crop): void {
    setPhoto(({ image, crop }) => ({ image, crop: getNext(crop) }));
  }

  async function rotatePhoto(): Promise<void> {
    setIsRotating(true);
    try {
      setPhoto({ image: await imageEditor.rotateImage(photo.image), crop: CENTERED_CROP });
    } catch (error) {
      showError(error);
    }
    setIsRotating(false);
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={t('view.crop.title')}
        actions={
          <IconButton
            icon={RotateCwSquare}
            label={t('view.crop.rotate')}
            isDisabled={isRotating}
            onPress={() => void rotatePhoto()}
          />
        }
      />
      <CropArea photo={photo} frame={frame} isRound={shape.isRound} onChange={changeCrop} />
      <PinnedFooter>
        <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
          {t('view.crop.hint')}
        </Text>
        <View style={styles.zoom}>
          <Icon icon={ZoomIn} color="textSecondary" />
          <Slider
            // The native slider ignores `aria-*` props.
            accessibilityLabel={t('view.crop.zoom')}
            aria-valuenow={photo.crop.zoom}
            value={photo.crop.zoom}
            minimumValue={MIN_CROP_ZOOM}
            maximumValue={MAX_CROP_ZOOM}
            onValueChange={(zoom) => {
              changeCrop((crop) => zoomCrop(crop, zoom));
            }}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.borderStrong}
            thumbTintColor={colors.textPrimary}
            style={styles.slider}
          />
        </View>
        <Button
          label={t('view.crop.confirm')}
          isDisabled={isRotating}
          onPress={() => {
            viewItems.getState().setPhoto(photo);
            navigation.goBack();
          }}
        />
      </PinnedFooter>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  zoom: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
}));
