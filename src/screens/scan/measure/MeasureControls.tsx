import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Vector3 } from '@/domain/ar/geometry';
import { formatLength } from '@/domain/length';
import {
  computeFloorDistanceCm,
  computePathLengthCm,
  MIN_CORNER_COUNT,
  type MeasureEvent,
} from '@/domain/scan/measureFlow';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { spacing } from '@/theme/tokens';

import { ButtonRow } from '../ButtonRow';

interface MeasureControlsProps {
  corners: readonly Vector3[];
  aimedPoint: Vector3 | null;
  dispatch: (event: MeasureEvent) => void;
  onAddCorner: () => void;
}

export function MeasureControls({
  corners,
  aimedPoint,
  dispatch,
  onAddCorner,
}: MeasureControlsProps) {
  const { t } = useTranslation();
  const unit = useLengthUnit();
  const lastCorner = corners.at(-1);
  const runningCm =
    lastCorner && aimedPoint ? computeFloorDistanceCm(lastCorner, aimedPoint) : null;

  return (
    <>
      <View style={styles.readout}>
        <View style={styles.texts}>
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {runningCm === null ? t('scan.measure.noLength') : formatLength(runningCm, unit)}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {t('scan.measure.total', {
              count: corners.length,
              length: formatLength(computePathLengthCm(corners), unit),
            })}
          </Text>
        </View>
        <IconButton
          icon={Undo2}
          label={t('scan.measure.undo')}
          isDisabled={!lastCorner}
          onPress={() => {
            dispatch({ type: 'undo' });
          }}
        />
      </View>
      <ButtonRow>
        <Button
          label={t('scan.measure.close')}
          variant="secondary"
          isDisabled={corners.length < MIN_CORNER_COUNT}
          onPress={() => {
            dispatch({ type: 'close' });
          }}
        />
        <Button label={t('scan.measure.addCorner')} icon={Plus} onPress={onAddCorner} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  texts: { flex: 1 },
});
