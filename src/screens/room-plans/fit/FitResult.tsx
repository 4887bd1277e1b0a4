import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LayoutPanelLeft from 'lucide-react-native/icons/layout-panel-left';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { findDoorRoute, isEntrance, listDoorways } from '@/domain/fit/doorRoute';
import { createPlanSpace } from '@/domain/fit/obstacles';
import { checkRoomFit } from '@/domain/fit/roomFit';
import { getPlacementDetails } from '@/domain/model/modelPlacementDetails';
import type { Pose } from '@/domain/roomPlan/edit/placementEdits';
import { computeBounds, expandBounds } from '@/domain/roomPlan/geometry/bounds';
import { findMinimum } from '@/domain/roomPlan/geometry/findMinimum';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { RootNavigation } from '@/navigation/routes';

import { PlanThumbnail } from '../drawing/PlanThumbnail';
import { describeRoomChoice } from './describeRoomChoice';
import { DoorwayCheck } from './DoorwayCheck';
import { FitOverlay } from './FitOverlay';
import { FitVerdict } from './FitVerdict';
import type { FitSubject } from './useFitSubject';
import type { RoomChoice } from './useRoomChoices';

/** Shows the walls, and the start of the rooms around. */
const ROOM_MARGIN_CM = 30;

interface FitResultProps {
  subject: FitSubject;
  choice: RoomChoice;
  onChangeRoom: () => void;
}

export function FitResult({ subject, choice, onChangeRoom }: FitResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { plan, topology, room } = choice;
  const { item } = subject;
  const fit = useMemo(
    () => checkRoomFit(plan, createPlanSpace(plan, topology), room, item),
    [plan, topology, room, item],
  );
  const roomBounds = useMemo(() => expandBounds(computeBounds(room.shell), ROOM_MARGIN_CM), [room]);
  const doorCheck = useDoorCheck(choice, subject);
  const placing = usePlacing(choice, subject);
  const doorMarginCm = doorCheck.route?.tightestStep.marginCm ?? Infinity;

  return (
    <Screen
      title={t('fit.check.title')}
      footer={
        fit.verdict === 'fits' ? (
          <Button
            label={t('fit.check.place')}
            isLoading={placing.isPending}
            onPress={() => placing.mutate(fit.pose)}
          />
        ) : (
          <Button
            label={t('fit.check.openPlan')}
            variant="secondary"
            onPress={() => navigation.navigate('PlanEditor', { roomPlanId: plan.id })}
          />
        )
      }
    >
      <FitVerdict subject={subject} fit={fit} unit={plan.unit} doorMarginCm={doorMarginCm} />
      <Card isFlush>
        <ListRow
          icon={LayoutPanelLeft}
          {...describeRoomChoice(choice)}
          onPress={onChangeRoom}
          trailing={
            <Text variant="bodyStrong" color="accentText">
              {t('fit.check.changeRoom')}
            </Text>
          }
        />
        <PlanThumbnail
          layout={plan}
          topology={topology}
          focusBounds={roomBounds}
          style={styles.drawing}
          renderOverlay={(window) => (
            <FitOverlay
              window={window}
              choice={choice}
              subject={subject}
              result={{ fit, route: doorCheck.route }}
            />
          )}
        />
      </Card>
      {/* A rug is rolled up to be carried in. */}
      {item.kind !== 'rug' && <DoorwayCheck choice={choice} {...doorCheck} />}
    </Screen>
  );
}

/** Until the user picks an entrance, it is the one with the most space on the way. */
function useDoorCheck({ plan, topology, room }: RoomChoice, { item }: FitSubject) {
  const [entranceId, setEntranceId] = useState<string>();
  const options = useMemo(() => {
    const doorways = item.kind === 'rug' ? [] : listDoorways(plan, topology);
    return doorways.filter(isEntrance).map((entrance) => ({
      entrance,
      route: findDoorRoute({ doorways, topology }, { entrance, room, box: item }),
    }));
  }, [plan, topology, room, item]);

  const option =
    options.find(({ entrance }) => entrance.opening.id === entranceId) ??
    findMinimum(options, ({ route }) => (route ? -route.tightestStep.marginCm : Infinity)) ??
    options[0];
  return {
    entrances: options.map(({ entrance }) => entrance),
    entrance: option?.entrance,
    route: option?.route ?? null,
    onChangeEntrance: setEntranceId,
  };
}

function usePlacing({ plan }: RoomChoice, { getModel }: FitSubject) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { idGenerator } = useServices();
  const { roomPlans } = useStores();
  const { showSuccess, showError } = useToast();

  return useMutation({
    async mutationFn(pose: Pose) {
      const model = await getModel();
      const placement = {
        id: idGenerator.createId(),
        modelId: model.id,
        ...getPlacementDetails(model),
        ...pose,
      };
      const { records, updateRoomPlan } = roomPlans.getState();
      await updateRoomPlan(plan.id, {
        placements: [...(records.get(plan.id)?.placements ?? []), placement],
      });
      navigation.replace('PlanEditor', { roomPlanId: plan.id });
      showSuccess(t('fit.check.placed', { name: model.name }));
    },
    onError: showError,
  });
}

const styles = StyleSheet.create({
  drawing: { height: 270 },
});
