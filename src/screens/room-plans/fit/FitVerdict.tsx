import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import type { RoomFit } from '@/domain/fit/roomFit';
import { formatLength, formatSize, type LengthUnit } from '@/domain/length';
import { formatViewItemSize } from '@/domain/viewItem/viewItemSize';
import { spacing } from '@/theme/tokens';

import type { FitSubject } from './useFitSubject';

const VERDICT_STYLES = {
  fits: { icon: CircleCheck, color: 'success' },
  notThroughDoor: { icon: TriangleAlert, color: 'warning' },
  crowded: { icon: TriangleAlert, color: 'warning' },
  tooLarge: { icon: CircleX, color: 'danger' },
  tooTall: { icon: CircleX, color: 'danger' },
} as const;

interface FitVerdictProps {
  subject: FitSubject;
  fit: RoomFit;
  unit: LengthUnit;
  /** The space left at the tightest door on the way in. */
  doorMarginCm: number;
}

export function FitVerdict({ subject, fit, unit, doorMarginCm }: FitVerdictProps) {
  const { t } = useTranslation();
  const { item } = subject;
  const isStoppedByDoor = fit.verdict === 'fits' && doorMarginCm < 0;
  const verdict = isStoppedByDoor ? 'notThroughDoor' : fit.verdict;
  const { icon, color } = VERDICT_STYLES[verdict];
  const formatInUnit = (lengthCm: number) => formatLength(lengthCm, unit);

  function explainVerdict(): string {
    if (fit.verdict !== 'fits')
      return t(`fit.check.excess.${fit.verdict}`, { length: formatInUnit(fit.excessCm) });
    if (isStoppedByDoor)
      return t('fit.check.excess.notThroughDoor', { length: formatInUnit(-doorMarginCm) });
    const { widthCm, depthCm, heightCm } = fit.spareCm;
    return t(item.kind === 'rug' ? 'fit.check.spareFloor' : 'fit.check.spare', {
      width: formatInUnit(widthCm),
      depth: formatInUnit(depthCm),
      height: formatInUnit(heightCm),
    });
  }

  return (
    <View style={styles.verdict}>
      <View style={styles.row}>
        <Thumbnail source={subject.thumbnail} style={styles.thumbnail} />
        <View style={styles.grow}>
          <Text variant="bodyLargeStrong" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {item.kind === 'rug'
              ? formatViewItemSize('rug', { widthCm: item.widthCm, heightCm: item.depthCm }, unit)
              : formatSize(item, unit)}
          </Text>
        </View>
      </View>
      <View aria-live="polite" style={styles.answer}>
        <View style={styles.row}>
          <Icon icon={icon} color={color} size={28} />
          <Text role="heading" variant="title" color={color} style={styles.grow}>
            {t(`fit.check.verdicts.${verdict}`)}
          </Text>
        </View>
        <Text color="textSecondary">{explainVerdict()}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.lg },
  answer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 56 },
  grow: { flex: 1 },
});
