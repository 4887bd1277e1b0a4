import type { Model } from '@/domain/model/model';
import { getPlacementDetails } from '@/domain/model/modelPlacementDetails';
import { findById } from '@/domain/roomPlan/byId';
import { addPlacement, type Pose } from '@/domain/roomPlan/edit/placementEdits';
import { subtractPoints, type Point } from '@/domain/roomPlan/geometry/point';
import { findRoomCenter } from '@/domain/roomPlan/roomLabels';
import { findRoomAt } from '@/domain/roomPlan/rooms';
import { toPlanPoint } from '@/domain/roomPlan/viewport';
import { discardDraft, previewDrag } from '@/stores/planEditor/drafts';

import type { EditorSession } from '../editorContext';
import type { TrayItem } from './useTrayItems';

/** Adds `model` at `pose`, or else in the middle of the room in view, and selects it. */
export function placeModel(
  session: EditorSession,
  model: Model,
  pose = findCenterPose(session),
): void {
  const { layout, commit } = session.editor.getState();
  const { x, y, rotationDeg } = pose;
  const id = session.createId();
  const placement = { id, modelId: model.id, ...getPlacementDetails(model), x, y, rotationDeg };
  session.haptics.play('medium');
  commit(addPlacement(layout, placement), { kind: 'placement', id });
}

function findCenterPose({ editor, viewports }: EditorSession): Pose {
  const { frame, viewport } = viewports.getState();
  const { rooms } = editor.getState().topology;
  const center = toPlanPoint(viewport, { x: (frame?.width ?? 0) / 2, y: (frame?.height ?? 0) / 2 });
  const room = findRoomAt(rooms, center) ?? rooms[0];
  const { x, y } = room ? findRoomCenter(room) : center;
  return { x: Math.round(x), y: Math.round(y), rotationDeg: 0 };
}

export type TrayController = ReturnType<typeof createTrayController>;

/** Carries a tray item onto the plan. Points are in window coordinates. */
export function createTrayController(session: EditorSession, onError: (error: unknown) => void) {
  const { editor, viewports, ui, createId } = session;
  // Saving a sample or rug takes a moment, and a second drop meanwhile would save it twice.
  let isPlacing = false;

  async function placeItem(item: TrayItem, pose?: Pose): Promise<void> {
    isPlacing = true;
    try {
      placeModel(session, await item.getModel(), pose);
    } catch (error) {
      onError(error);
    } finally {
      isPlacing = false;
      clearDrag();
    }
  }

  function clearDrag(): void {
    discardDraft(session);
    ui.setState({ trayDrag: null });
  }

  return {
    add(item: TrayItem): void {
      if (!isPlacing && !ui.getState().trayDrag) void placeItem(item);
    },

    startDrag(item: TrayItem): void {
      if (!isPlacing) ui.setState({ trayDrag: { placementId: createId(), picture: item.topView } });
    },

    moveDrag(item: TrayItem, windowPoint: Point): void {
      const { trayDrag } = ui.getState();
      const { frame, viewport } = viewports.getState();
      if (isPlacing || !trayDrag || !frame) return;
      const point = toPlanPoint(viewport, subtractPoints(windowPoint, frame));
      const { id: modelId, name, kind, sizeCm } = item;
      const placement = {
        id: trayDrag.placementId,
        modelId,
        name,
        kind,
        ...sizeCm,
        ...point,
        rotationDeg: 0,
      };
      previewDrag(session, { kind: 'newPlacement', placement }, { from: point, to: point });
    },

    /** The draft stays on the plan until the item's model is ready. A drop on the tray cancels. */
    endDrag(item: TrayItem, windowPoint: Point, isCompleted: boolean): void {
      if (isPlacing) return;
      const { trayDrag } = ui.getState();
      const { frame } = viewports.getState();
      const { draft } = editor.getState();
      const isOnPlan =
        frame !== null && windowPoint.y >= frame.y && windowPoint.y <= frame.y + frame.height;
      const placement =
        draft && trayDrag && findById(draft.layout.placements, trayDrag.placementId);
      if (isCompleted && isOnPlan && placement) void placeItem(item, placement);
      else clearDrag();
    },
  };
}
