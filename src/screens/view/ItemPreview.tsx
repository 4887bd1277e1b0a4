import CropIcon from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { DimensionLine } from '@/components/DimensionLine';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatLength } from '@/domain/length';
import type { ViewItemSize, ViewMode } from '@/domain/viewItem/viewItem';
import { formatViewItemSize } from '@/domain/viewItem/viewItemSize';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import type { ViewPhoto } from '@/stores/viewItemStore';
import { radius, spacing } from '@/theme/tokens';
import { ColorSchemeContext, createThemedStyles, useTheme } from '@/theme/useTheme';

import { ClockFace } from './ClockFace';
import { CroppedImage, fitFrame } from './CroppedImage';

interface ItemPreviewProps {
  mode: ViewMode;
  size: ViewItemSize;
  photo: ViewPhoto | null;
  isLoading: boolean;
  onCrop: () => void;
}

const MIN_STAGE_HEIGHT = 184;
const STAGE_HEIGHT_RATIO = 0.245;
const SIDE_MARGIN = 64;
const LINE_THICKNESS = 20;
const MIN_LINE_LENGTH = 88;
const PAINTING_FRAME_RATIO = 0.045;

/** The item in proportion, with its dimension lines. */
export function ItemPreview({ mode, size, photo, isLoading, onCrop }: ItemPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const unit = useLengthUnit();
  const windowSize = useWindowDimensions();
  const stageHeight = Math.max(MIN_STAGE_HEIGHT, windowSize.height * STAGE_HEIGHT_RATIO);
  const frame = fitFrame(size.widthCm / size.heightCm, {
    width: windowSize.width - 2 * (spacing.page + SIDE_MARGIN),
    height: stageHeight - 2 * spacing.md - LINE_THICKNESS - spacing.xs,
  });
  const shortSide = Math.min(frame.width, frame.height);
  const shape = { borderRadius: mode === 'clock' ? radius.pill : 2 };
  const label = t('view.previewLabel', {
    mode: t(`view.modes.${mode}`),
    size: formatViewItemSize(mode, size, unit),
  });

  return (
    <View style={[styles.stage, { minHeight: stageHeight }]}>
      {/* The backdrop is light in both themes. */}
      <ColorSchemeContext value="light">
        <View accessible role="img" aria-label={label} style={styles.item}>
          <View style={[frame, shape, photo ? styles.shadow : styles.placeholder]}>
            {photo && <CroppedImage photo={photo} frame={frame} style={shape} />}
            {photo && mode === 'clock' && <ClockFace diameter={frame.width} />}
            {photo && mode === 'painting' && (
              <View
                style={[styles.paintingFrame, { borderWidth: shortSide * PAINTING_FRAME_RATIO }]}
              />
            )}
            {!photo && !isLoading && shortSide >= MIN_LINE_LENGTH && (
              <>
                <Icon icon={ImagePlus} color="onModelBackdropSecondary" size={26} />
                <Text
                  variant="caption"
                  color="onModelBackdropSecondary"
                  maxFontSizeMultiplier={1.2}
                  isCentered
                  style={styles.prompt}
                >
                  {t(`view.emptyPreview.${mode}`)}
                </Text>
              </>
            )}
            {mode !== 'clock' && (
              <View style={styles.sideLine}>
                <DimensionLine
                  label={formatLength(size.heightCm, unit)}
                  style={[styles.rotated, { width: Math.max(frame.height, MIN_LINE_LENGTH) }]}
                />
              </View>
            )}
          </View>
          <DimensionLine
            label={formatLength(size.widthCm, unit)}
            style={{ width: Math.max(frame.width, MIN_LINE_LENGTH) }}
          />
        </View>
      </ColorSchemeContext>
      <View style={styles.corner}>
        {isLoading && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.onModelBackdrop}
            style={styles.spinner}
          />
        )}
        {!isLoading && photo && (
          <IconButton
            icon={CropIcon}
            label={t('view.crop.open')}
            variant="overlay"
            onPress={onCrop}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.modelBackdrop,
  },
  item: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  shadow: { boxShadow: `0 2px 8px ${colors.shadow}` },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.onModelBackdropSecondary,
  },
  prompt: { maxWidth: 104, paddingHorizontal: spacing.sm },
  paintingFrame: { position: 'absolute', inset: 0, borderColor: colors.onModelBackdrop },
  sideLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -LINE_THICKNESS - spacing.xs,
    width: LINE_THICKNESS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rotated: { transform: [{ rotate: '-90deg' }] },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  spinner: { margin: spacing.md },
}));
