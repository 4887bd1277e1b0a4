import { format } from 'date-fns/format';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatRoomsArea } from '@/domain/roomPlan/drawing/annotations';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import { buildFloorTopology } from '@/domain/roomPlan/rooms';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { PlanThumbnail } from '../drawing/PlanThumbnail';

export const CARD_DRAWING_HEIGHT = 196;

interface PlanCardProps {
  plan: RoomPlan;
  onOpen: () => void;
  onShowOptions: () => void;
}

export function PlanCard({ plan, onOpen, onShowOptions }: PlanCardProps) {
  const { t } = useTranslation();
  const topology = useMemo(() => buildFloorTopology(plan), [plan]);
  const area = formatRoomsArea(topology.rooms, plan.unit);
  const date = format(plan.updatedAt, 'PP');
  const roomCount = topology.rooms.length;
  const isBlank = plan.walls.length === 0 && plan.placements.length === 0;
  const contents = isBlank
    ? t('roomPlans.list.noWalls')
    : t('roomPlans.list.rooms', { count: roomCount });
  const details = `${contents} · ${date}`;

  return (
    <Card isFlush>
      <Touchable label={`${plan.name}, ${details}, ${area}`} onPress={onOpen}>
        <PlanThumbnail layout={plan} topology={topology} style={styles.drawing}>
          {isBlank && <Icon icon={PencilRuler} color="onModelBackdropSecondary" size={40} />}
        </PlanThumbnail>
        <View style={styles.caption}>
          <View style={styles.texts}>
            <Text variant="bodyLargeStrong" numberOfLines={2}>
              {plan.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          </View>
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {area}
          </Text>
        </View>
      </Touchable>
      <View style={styles.options}>
        <IconButton
          icon={Ellipsis}
          label={t('roomPlans.list.options', { name: plan.name })}
          variant="plain"
          color="textSecondary"
          onPress={onShowOptions}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { height: CARD_DRAWING_HEIGHT },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: MIN_TOUCH_SIZE + spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  options: {
    position: 'absolute',
    top: CARD_DRAWING_HEIGHT,
    right: spacing.xs,
    bottom: 0,
    justifyContent: 'center',
  },
});
