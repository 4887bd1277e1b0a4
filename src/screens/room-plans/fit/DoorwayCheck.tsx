import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { DoorRoute, Doorway, RouteStep } from '@/domain/fit/doorRoute';
import { formatLength, formatLengthValue, type LengthUnit } from '@/domain/length';
import { spacing } from '@/theme/tokens';

import type { RoomChoice } from './useRoomChoices';

interface DoorwayCheckProps {
  choice: RoomChoice;
  entrances: readonly Doorway[];
  entrance: Doorway | undefined;
  route: DoorRoute | null;
  onChangeEntrance: (openingId: string) => void;
}

export function DoorwayCheck({
  choice,
  entrances,
  entrance,
  route,
  onChangeEntrance,
}: DoorwayCheckProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getDoorwayName(doorway: Doorway): string {
    const [first = '', second] = doorway.rooms.map((room) => choice.roomNames.get(room));
    if (second !== undefined) return t('fit.doors.between', { first, second });
    const name = t('fit.doors.entrance', { room: first });
    const siblings = entrances.filter(({ rooms }) => rooms[0] === doorway.rooms[0]);
    return siblings.length > 1
      ? t('fit.doors.numberedEntrance', { name, number: siblings.indexOf(doorway) + 1 })
      : name;
  }

  return (
    <Section title={t('fit.doors.title')}>
      {entrances.length > 1 && (
        <ChipRow>
          {entrances.map((option) => (
            <Chip
              key={option.opening.id}
              label={getDoorwayName(option)}
              isSelected={option === entrance}
              onPress={() => onChangeEntrance(option.opening.id)}
            />
          ))}
        </ChipRow>
      )}
      {route ? (
        <>
          <ListGroup>
            {route.steps.map((step) => (
              <DoorRow
                key={step.doorway.opening.id}
                name={getDoorwayName(step.doorway)}
                step={step}
                unit={choice.plan.unit}
                isTightest={route.steps.length > 1 && step === route.tightestStep}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="textSecondary">
            {t('fit.doors.method')}
          </Text>
        </>
      ) : (
        <Notice
          message={t(entrance ? 'fit.doors.noRoute' : 'fit.doors.noEntrance')}
          action={{
            label: t('fit.doors.addDoor'),
            onPress: () => navigation.navigate('PlanEditor', { roomPlanId: choice.plan.id }),
          }}
        />
      )}
    </Section>
  );
}

function DoorRow(props: { name: string; step: RouteStep; unit: LengthUnit; isTightest: boolean }) {
  const { t } = useTranslation();
  const { name, step, unit, isTightest } = props;
  const { widthCm, heightCm } = step.doorway.opening;
  const isPassable = step.marginCm >= 0;
  const length = formatLength(Math.abs(step.marginCm), unit);
  const size = t('fit.doors.size', {
    width: formatLengthValue(widthCm, unit),
    height: formatLength(heightCm, unit),
  });

  return (
    <View accessible style={styles.row}>
      <Icon icon={isPassable ? CircleCheck : CircleX} color={isPassable ? 'success' : 'danger'} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">
          {isPassable
            ? t('fit.doors.passes', {
                length,
                orientation: t(`fit.doors.orientations.${step.orientation}`),
              })
            : t('fit.doors.fails', { length })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${name} · ${size}`}
        </Text>
        {isTightest && <Badge label={t('fit.doors.tightest')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});
