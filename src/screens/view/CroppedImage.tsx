import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { computeCropRect } from '@/domain/viewItem/crop';
import { useServices } from '@/hooks/useAppContext';
import type { ViewPhoto } from '@/stores/viewItemStore';

export interface FrameSize {
  width: number;
  height: number;
}

interface CroppedImageProps {
  photo: ViewPhoto;
  frame: FrameSize;
  /** Set `overflow: 'visible'` to show the rest of the image around the frame. */
  style?: StyleProp<ViewStyle>;
}

/** Returns the largest size of `aspectRatio` (width / height) that fits in `bounds`. */
export function fitFrame(aspectRatio: number, bounds: FrameSize): FrameSize {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Draws the cropped part of `photo` so that it fills `frame`. */
export function CroppedImage({ photo: { image, crop }, frame, style }: CroppedImageProps) {
  const { fileStorage } = useServices();
  const rect = computeCropRect(image, frame.width / frame.height, crop);
  const pointsPerPixel = frame.width / rect.widthPx;

  return (
    <View style={[styles.frame, frame, style]}>
      <Image
        source={{ uri: fileStorage.getUri(image.path) }}
        alt=""
        accessibilityLabel=""
        contentFit="fill"
        // Downscaling to the view's size would decode the file again on every frame of a pinch.
        allowDownscaling={false}
        style={[
          styles.image,
          {
            left: -rect.leftPx * pointsPerPixel,
            top: -rect.topPx * pointsPerPixel,
            width: image.widthPx * pointsPerPixel,
            height: image.heightPx * pointsPerPixel,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute' },
});
