import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LengthUnit } from '@/domain/length';
import type { DragFrame } from '@/domain/roomPlan/edit/drags';
import {
  createHistory,
  pushStep,
  redoStep,
  undoStep,
  type History,
} from '@/domain/roomPlan/edit/history';
import type { PlanTarget } from '@/domain/roomPlan/edit/planTargets';
import { keepLabelsInRooms } from '@/domain/roomPlan/edit/roomEdits';
import { resolveTarget, type SelectedItem } from '@/domain/roomPlan/edit/selection';
import type { Point } from '@/domain/roomPlan/geometry/point';
import {
  getLayout,
  planLayoutSchema,
  type PlanLayout,
  type RoomPlan,
} from '@/domain/roomPlan/roomPlan';
import { buildFloorTopology, sumRoomAreasM2, type FloorTopology } from '@/domain/roomPlan/rooms';

export type EditorTool = 'select' | 'wall' | 'door' | 'window';
export type PlanChanges = PlanLayout & Pick<RoomPlan, 'unit' | 'areaM2'>;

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
  /** Takes over a change that was made elsewhere. Undo must not revert it, so history restarts. */
  receivePlan: (plan: RoomPlan) => void;
}

export type PlanEditorStore = StoreApi<PlanEditorState>;

export function createPlanEditorStore(options: {
  plan: RoomPlan;
  savePlan: (changes: PlanChanges) => Promise<void>;
}): PlanEditorStore {
  const { plan, savePlan } = options;
  let pendingSaveCount = 0;

  return createStore<PlanEditorState>((set, get) => {
    function applyHistory(
      history: History<PlanLayout>,
      selection: PlanTarget | null,
      topology = buildFloorTopology(history.present),
    ): void {
      set({ ...deriveState(history, selection, topology), draft: null });
    }

    function travel(history: History<PlanLayout>): void {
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
        const isValid = planLayoutSchema.safeParse(nextLayout).success;
        if (!isValid || areLayoutsEqual(nextLayout, current.layout)) {
          applyHistory(current.history, selection, current.topology);
          return;
        }
        const topology = buildFloorTopology(nextLayout);
        const labeledLayout = keepLabelsInRooms(nextLayout, current.topology.rooms, topology.rooms);
        applyHistory(pushStep(current.history, labeledLayout), selection, topology);
        void get().save();
      },
      undo: () => {
        travel(undoStep(get().history));
      },
      redo: () => {
        travel(redoStep(get().history));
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
        pendingSaveCount++;
        try {
          await savePlan({ ...get().layout, unit, areaM2: sumRoomAreasM2(topology.rooms) });
          set({ saveError: null });
        } catch (error) {
          set({ saveError: error });
        } finally {
          pendingSaveCount--;
        }
      },
      receivePlan(externalPlan) {
        // Edits that are not on disk yet are the later ones, and their save replaces this change.
        if (pendingSaveCount > 0 || get().saveError !== null) return;
        set({ unit: externalPlan.unit });
        const externalLayout = getLayout(externalPlan);
        if (areLayoutsEqual(externalLayout, get().layout)) return;
        applyHistory(createHistory(externalLayout), get().selection);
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

/** Parsing puts the keys in one order, whatever order an edit or the server left them in. */
function areLayoutsEqual(a: PlanLayout, b: PlanLayout): boolean {
  return JSON.stringify(planLayoutSchema.parse(a)) === JSON.stringify(planLayoutSchema.parse(b));
}
