import { memo, useMemo } from 'react';

import { measureWallDistances } from '@/domain/fit/clearances';
import { isConflictError } from '@/domain/fit/conflicts';
import { drawFootprint } from '@/domain/roomPlan/drawing/structureLayers';
import type { Footprint } from '@/domain/roomPlan/footprint';

import { PlanSvg, Shapes, type PlanWindow } from '../drawing/PlanSvg';
import { useEditorState } from '../editor/editorContext';
import { ClearanceMarks } from './ClearanceMarks';
import { CONFLICT_STYLE } from './conflictStyle';
import { useEditorConflicts } from './useEditorConflicts';

/** Marks each item that does not fit, and the selected item's distances to the walls. */
export function FitMarks({ window }: { window: PlanWindow }) {
  const walls = useEditorState((state) => state.layout.walls);
  const unit = useEditorState((state) => state.unit);
  const { misplacedItems, livePlacement, liveConflicts } = useEditorConflicts();
  const liveId = livePlacement?.id;
  const otherItems = useMemo(
    () => misplacedItems.filter(({ id }) => id !== liveId),
    [misplacedItems, liveId],
  );

  return (
    <>
      {otherItems.length > 0 && <ConflictMarks boxes={otherItems} window={window} />}
      {livePlacement && liveConflicts.some(isConflictError) && (
        <ConflictMarks boxes={[livePlacement]} window={window} />
      )}
      {livePlacement && (
        <ClearanceMarks
          clearances={measureWallDistances(livePlacement, walls)}
          unit={unit}
          window={window}
        />
      )}
    </>
  );
}

const ConflictMarks = memo(function ConflictMarks(props: {
  boxes: readonly Footprint[];
  window: PlanWindow;
}) {
  return (
    <PlanSvg window={props.window}>
      <Shapes
        shapes={props.boxes.map(drawFootprint)}
        pointsPerCm={props.window.viewport.pointsPerCm}
        {...CONFLICT_STYLE}
      />
    </PlanSvg>
  );
});
