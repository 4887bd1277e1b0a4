import { applyDrag, type Drag, type DragFrame } from '@/domain/roomPlan/edit/drags';
import { isSameCorner } from '@/domain/roomPlan/edit/reshapeWalls';
import type { Point } from '@/domain/roomPlan/geometry/point';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';
import type { Haptics } from '@/services/haptics';

import type { PlanEditorStore } from './planEditorStore';
import type { ViewportStore } from './viewportStore';

export interface EditorDependencies {
  editor: PlanEditorStore;
  viewports: ViewportStore;
  haptics: Haptics;
  createId: () => string;
}

/** Shows `drag` as a draft, with the finger moved from `from` to `to` in plan coordinates. */
export function previewDrag(
  dependencies: EditorDependencies,
  drag: Drag,
  { from, to }: { from: Point; to: Point },
): void {
  const { editor, viewports, createId } = dependencies;
  const { layout, unit } = editor.getState();
  const { pointsPerCm } = viewports.getState().viewport;
  const frame = applyDrag(layout, drag, { from, to, unit, pointsPerCm, createId });
  if (frame) showDraft(dependencies, frame, to);
}

export function showDraft(
  { editor, haptics }: EditorDependencies,
  frame: DragFrame,
  touchPoint: Point,
): void {
  if (frame.snapKey !== null && frame.snapKey !== editor.getState().draft?.snapKey) {
    haptics.play('selection');
  }
  editor.setState({ draft: { ...frame, touchPoint } });
}

export function discardDraft({ editor }: Pick<EditorDependencies, 'editor'>): void {
  editor.setState({ draft: null });
}

/** Turns the draft into one undo step. */
export function commitDraft(dependencies: EditorDependencies): void {
  const { draft, tool, commit } = dependencies.editor.getState();
  if (!draft) return;
  if (tool === 'wall' && draft.target.kind === 'corner') {
    commitNewWall(dependencies, draft.layout, draft.target.point);
  } else {
    commit(draft.layout, draft.target);
  }
}

/** The next wall continues from `end`, unless this one closed a room, which ends the drawing. */
export function commitNewWall(
  { editor, haptics }: EditorDependencies,
  layout: PlanLayout,
  end: Point,
): void {
  const previous = editor.getState();
  previous.commit(layout, null);

  const { topology, setTool } = editor.getState();
  const countLoops = ({ rooms, columns }: typeof topology) => rooms.length + columns.length;
  if (countLoops(topology) > countLoops(previous.topology)) {
    haptics.play('success');
    setTool('select');
    return;
  }
  haptics.play('light');
  // Tapping the last corner again ends the run of walls.
  const isRepeat = previous.wallAnchor !== null && isSameCorner(previous.wallAnchor, end);
  setTool('wall', isRepeat ? undefined : end);
}
