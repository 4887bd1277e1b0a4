import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { moveCrop, zoomCrop, type Crop } from '@/domain/viewItem/crop';
import type { ViewPhoto } from '@/stores/viewItemStore';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { CroppedImage, type FrameSize } from './CroppedImage';

interface CropAreaProps {
  photo: ViewPhoto;
  frame: FrameSize;
  isRound: boolean;
  onChange: (getNext: (crop: Crop) => Crop) => void;
}

/** The photo moves under a fixed frame, and is dimmed outside it. */
export function CropArea({ photo, frame, isRound, onChange }: CropAreaProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const pan = Gesture.Pan()
    .withTestId('crop-pan')
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      const offset = { x: -changeX / frame.width, y: -changeY / frame.height };
      onChange((crop) => moveCrop(photo.image, frame.width / frame.height, crop, offset));
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      onChange((crop) => zoomCrop(crop, crop.zoom * scaleChange));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={t('view.crop.area')}
        style={styles.area}
      >
        <View style={frame}>
          <CroppedImage photo={photo} frame={frame} style={styles.surroundings} />
          <CroppedImage photo={photo} frame={frame} style={isRound && styles.round} />
          <View style={[styles.outline, isRound && styles.round]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  surroundings: { position: 'absolute', overflow: 'visible', opacity: 0.28 },
  outline: { position: 'absolute', inset: -2, borderWidth: 2, borderColor: colors.textPrimary },
  round: { borderRadius: radius.pill },
}));
