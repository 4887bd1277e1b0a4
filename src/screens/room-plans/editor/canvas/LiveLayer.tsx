import { useStore } from 'zustand';

import { drawDragPreview } from '@/domain/roomPlan/drawing/dragPreview';
import { createLine } from '@/domain/roomPlan/drawing/shapes';
import { PLAN_COLORS } from '@/theme/planColors';

import { PlacementPicture } from '../../drawing/PlacementPicture';
import { PlanSvg, Shapes, type PlanWindow } from '../../drawing/PlanSvg';
import { FitMarks } from '../../fit/FitMarks';
import { useEditorSession, useEditorState, useLiveItem } from '../editorContext';
import { DragReadouts } from './DragReadouts';
import { PointHandle, SelectionShapes } from './SelectionShapes';

/** The selection and the drag in progress: all that renders on each frame of a drag. */
export function LiveLayer({ window }: { window: PlanWindow }) {
  const layout = useEditorState((state) => state.layout);
  const draft = useEditorState((state) => state.draft);
  const wallAnchor = useEditorState((state) => state.wallAnchor);
  const trayDrag = useStore(useEditorSession().ui, (state) => state.trayDrag);
  const item = useLiveItem();
  const preview = draft && drawDragPreview(layout, draft.layout);
  const { pointsPerCm } = window.viewport;
  const stroke = { pointsPerCm, stroke: PLAN_COLORS.selection };

  return (
    <>
      {draft && item?.kind === 'placement' && (
        <PlacementPicture
          placement={item.placement}
          viewport={window.viewport}
          shouldRender
          source={trayDrag?.placementId === item.placement.id ? trayDrag.picture : null}
        />
      )}
      <FitMarks window={window} />
      <PlanSvg window={window}>
        {draft && preview && (
          <>
            <Shapes
              shapes={draft.guides.map(({ start, end }) => createLine(start, end))}
              pointsPerCm={pointsPerCm}
              stroke={PLAN_COLORS.guide}
              dashPt={4}
            />
            <Shapes {...stroke} shapes={preview.wallLines} strokeWidthPt={5} />
            <Shapes {...stroke} shapes={preview.openingLines} strokeWidthPt={1.5} />
          </>
        )}
        {item && <SelectionShapes item={item} pointsPerCm={pointsPerCm} />}
        {wallAnchor && !draft && <PointHandle point={wallAnchor} pointsPerCm={pointsPerCm} />}
      </PlanSvg>
      {draft && preview && (
        <DragReadouts draft={draft} changedWalls={preview.changedWalls} window={window} />
      )}
    </>
  );
}
