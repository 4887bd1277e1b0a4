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
  isStoppedByDoor: boolean;
}

export function FitVerdict({ subject, fit, unit, isStoppedByDoor }: FitVerdictProps) {
  const { t } = useTranslation();
  const verdict = fit.verdict === 'fits' && isStoppedByDoor ? 'notThroughDoor' : fit.verdict;
  const { icon, color } = VERDICT_STYLES[verdict];
  const explanation =
    fit.verdict === 'fits'
      ? t('fit.check.spare', {
          width: formatLength(fit.spareCm.widthCm, unit),
          depth: formatLength(fit.spareCm.depthCm, unit),
          height: formatLength(fit.spareCm.heightCm, unit),
        })
      : t(`fit.check.excess.${fit.verdict}`, { length: formatLength(fit.excessCm, unit) });

  return (
    <View style={styles.verdict}>
      <View style={styles.row}>
        <Thumbnail source={subject.thumbnail} style={styles.thumbnail} />
        <View style={styles.grow}>
          <Text variant="bodyLargeStrong">{subject.item.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatSize(subject.item, unit)}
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
        <Text color="textSecondary">{explanation}</Text>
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
