import type { DoorRoute } from '@/domain/fit/doorRoute';
import type { RoomFit } from '@/domain/fit/roomFit';
import {
  drawFootprint,
  drawOpeningSymbol,
  drawRoom,
} from '@/domain/roomPlan/drawing/structureLayers';
import { findRoomCenter } from '@/domain/roomPlan/roomLabels';
import { PLAN_COLORS } from '@/theme/planColors';

import { PlacementPicture } from '../drawing/PlacementPicture';
import { PlanSvg, Shapes, type PlanWindow } from '../drawing/PlanSvg';
import { ClearanceMarks } from './ClearanceMarks';
import { CONFLICT_STYLE } from './conflictStyle';
import type { FitSubject } from './useFitSubject';
import type { RoomChoice } from './useRoomChoices';

interface FitOverlayProps {
  window: PlanWindow;
  choice: RoomChoice;
  subject: FitSubject;
  result: { fit: RoomFit; route: DoorRoute | null };
}

/** Shows the checked room, the doors on the way to it, and the item: as suggested, or for size. */
export function FitOverlay({ window, choice, subject, result: { fit, route } }: FitOverlayProps) {
  const { pointsPerCm } = window.viewport;
  const otherRooms = choice.topology.rooms.filter((room) => room !== choice.room);
  const suggestion = fit.verdict === 'fits' && {
    id: '',
    modelId: '',
    ...subject.item,
    ...fit.pose,
  };

  return (
    <>
      {suggestion && (
        <PlacementPicture
          placement={suggestion}
          viewport={window.viewport}
          shouldRender={false}
          source={subject.topView}
        />
      )}
      <PlanSvg window={window}>
        <Shapes
          shapes={otherRooms.map(drawRoom)}
          pointsPerCm={pointsPerCm}
          fill={`${PLAN_COLORS.paper}B3`}
        />
        {route?.steps.map(({ doorway, marginCm }) => (
          <Shapes
            key={doorway.opening.id}
            shapes={drawOpeningSymbol(doorway)}
            pointsPerCm={pointsPerCm}
            stroke={marginCm < 0 ? PLAN_COLORS.danger : PLAN_COLORS.guide}
            strokeWidthPt={1.8}
          />
        ))}
        {suggestion && (
          <Shapes
            shapes={[drawFootprint(suggestion)]}
            pointsPerCm={pointsPerCm}
            stroke={PLAN_COLORS.selection}
            strokeWidthPt={2}
          />
        )}
        {!suggestion && (
          <Shapes
            shapes={[
              drawFootprint({ ...subject.item, ...findRoomCenter(choice.room), rotationDeg: 0 }),
            ]}
            pointsPerCm={pointsPerCm}
            {...CONFLICT_STYLE}
          />
        )}
      </PlanSvg>
      {fit.verdict === 'fits' && (
        <ClearanceMarks clearances={fit.clearances} unit={choice.plan.unit} window={window} />
      )}
    </>
  );
}
