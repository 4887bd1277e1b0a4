import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LengthUnit } from '@/domain/length';
import { areLayoutsEqual, isValidEdit } from '@/domain/roomPlan/edit/compareLayouts';
import type { DragFrame } from '@/domain/roomPlan/edit/drags';
import {
  createHistory,
  pushStep,
  redoStep,
  undoStep,
  type History,
} from '@/domain/roomPlan/edit/history';
import { mergeLayouts } from '@/domain/roomPlan/edit/mergeLayouts';
import type { PlanTarget } from '@/domain/roomPlan/edit/planTargets';
import { keepLabelsInRooms } from '@/domain/roomPlan/edit/roomEdits';
import { resolveTarget, type SelectedItem } from '@/domain/roomPlan/edit/selection';
import type { Point } from '@/domain/roomPlan/geometry/point';
import { getLayout, type PlanLayout, type RoomPlan } from '@/domain/roomPlan/roomPlan';
import { buildFloorTopology, sumRoomAreasM2, type FloorTopology } from '@/domain/roomPlan/rooms';

export type EditorTool = 'select' | 'wall' | 'door' | 'window';
type PlanChanges = PlanLayout & Pick<RoomPlan, 'unit' | 'areaM2'>;

export interface Draft extends DragFrame {
  /** Where the finger is, in plan coordinates. */
  touchPoint: Point;
}

export interface PlanEditorState {
  /** The saved plan. It does not change during a drag. */
  layout: PlanLayout;
  topology: FloorTopology;
  history: History<PlanLayout>;
  unit: LengthUnit;
  /** The unsaved state of the drag in progress. */
  draft: Draft | null;
  selection: PlanTarget | null;
  selectedItem: SelectedItem | null;
  tool: EditorTool;
  /** Where the next wall starts while the wall tool is active. */
  wallAnchor: Point | null;
  /** Why the last save failed. The edits stay in `layout`, and the next save includes them. */
  saveError: unknown;

  /** Makes one undo step and saves it. Keeps the selection unless `selection` is given. */
  commit: (layout: PlanLayout, selection?: PlanTarget | null) => void;
  undo: () => void;
  redo: () => void;
  select: (selection: PlanTarget | null) => void;
  setTool: (tool: EditorTool, wallAnchor?: Point) => void;
  setUnit: (unit: LengthUnit) => void;
  save: () => Promise<void>;
  /**
   * Takes over a change that was made elsewhere, and keeps the edits that are not on disk yet. Undo
   * must not revert the change, so history restarts.
   */
  receivePlan: (plan: RoomPlan) => void;
}

export type PlanEditorStore = StoreApi<PlanEditorState>;

export function createPlanEditorStore(options: {
  plan: RoomPlan;
  savePlan: (changes: PlanChanges) => Promise<void>;
}): PlanEditorStore {
  const { plan, savePlan } = options;
  let pendingSaveCount = 0;
  /** What was last known to be on disk, which is what a change made elsewhere starts from. */
  let storedPlan: PlanChanges = plan;

  return createStore<PlanEditorState>((set, get) => {
    /** Rooms depend on walls and openings alone, so moving furniture does not detect them again. */
    function getTopology(nextLayout: PlanLayout): FloorTopology {
      const { layout, topology } = get();
      const hasSameStructure =
        nextLayout.walls === layout.walls && nextLayout.openings === layout.openings;
      return hasSameStructure ? topology : buildFloorTopology(nextLayout);
    }

    function applyHistory(
      history: History<PlanLayout>,
      selection: PlanTarget | null,
      topology = getTopology(history.present),
    ): void {
      set({ ...deriveState(history, selection, topology), draft: null });
    }

    function restoreHistory(history: History<PlanLayout>): void {
      if (history === get().history) return;
      applyHistory(history, get().selection);
      // The next wall continues from an open end, if this step left one.
      set({ wallAnchor: get().tool === 'wall' ? (get().topology.openEnds.at(-1) ?? null) : null });
      void get().save();
    }

    const layout = getLayout(plan);
    return {
      ...deriveState(createHistory(layout), null, buildFloorTopology(layout)),
      unit: plan.unit,
      draft: null,
      tool: plan.walls.length === 0 ? 'wall' : 'select',
      wallAnchor: null,
      saveError: null,

      commit(nextLayout, selection = get().selection) {
        const current = get();
        // Coordinates past the schema's limit could never be saved.
        const isValid = isValidEdit(nextLayout, current.layout);
        if (!isValid || areLayoutsEqual(nextLayout, current.layout)) {
          applyHistory(current.history, selection, current.topology);
          return;
        }
        const topology = getTopology(nextLayout);
        const labeledLayout = keepLabelsInRooms(nextLayout, current.topology.rooms, topology.rooms);
        applyHistory(pushStep(current.history, labeledLayout), selection, topology);
        void get().save();
      },
      undo: () => {
        restoreHistory(undoStep(get().history));
      },
      redo: () => {
        restoreHistory(redoStep(get().history));
      },
      select(selection) {
        const { history, topology } = get();
        set({ ...deriveState(history, selection, topology), tool: 'select', wallAnchor: null });
      },
      setTool(tool, wallAnchor) {
        set({ tool, wallAnchor: wallAnchor ?? null, selection: null, selectedItem: null });
      },
      setUnit(unit) {
        set({ unit });
        void get().save();
      },
      async save() {
        const { unit, topology } = get();
        const changes = { ...get().layout, unit, areaM2: sumRoomAreasM2(topology.rooms) };
        pendingSaveCount++;
        try {
          await savePlan(changes);
          storedPlan = changes;
          set({ saveError: null });
        } catch (error) {
          set({ saveError: error });
        } finally {
          pendingSaveCount--;
        }
      },
      receivePlan(externalPlan) {
        const { layout: local, unit, selection, saveError } = get();
        const hasUnsavedEdits = pendingSaveCount > 0 || saveError !== null;
        const remote = getLayout(externalPlan);
        const merged = hasUnsavedEdits ? mergeLayouts({ base: storedPlan, local, remote }) : remote;
        const hasNewLayout = !areLayoutsEqual(merged, local);
        const hasNewUnit = unit === storedPlan.unit && unit !== externalPlan.unit;
        storedPlan = externalPlan;
        if (hasNewUnit) set({ unit: externalPlan.unit });
        if (hasNewLayout) applyHistory(createHistory(merged), selection);
        // A save that is already queued lacks the change, so another must follow it.
        if (hasUnsavedEdits && (hasNewLayout || hasNewUnit)) void get().save();
      },
    };
  });
}

function deriveState(
  history: History<PlanLayout>,
  selection: PlanTarget | null,
  topology: FloorTopology,
) {
  const layout = history.present;
  const selectedItem = (selection && resolveTarget(layout, topology.rooms, selection)) ?? null;
  return { history, layout, topology, selectedItem, selection: selectedItem && selection };
}
