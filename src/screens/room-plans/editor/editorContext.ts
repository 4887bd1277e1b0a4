import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import { resolveTarget, type SelectedItem } from '@/domain/roomPlan/edit/selection';
import type { EditorDependencies } from '@/stores/planEditor/drafts';
import type { PlanEditorState } from '@/stores/planEditor/planEditorStore';

import type { PictureSource } from '../drawing/useTopView';

type EditorSheetName =
  | 'menu'
  | 'items'
  | 'share'
  | 'addBox'
  | 'renamePlan'
  | 'ceilingHeight'
  | 'newWall'
  | 'wallSize'
  | 'addOpening'
  | 'openingSize'
  | 'roomName';

export interface EditorUiState {
  sheet: EditorSheetName | null;
  /** The picture of the tray item that is being dragged, which has no model yet. */
  trayDrag: { placementId: string; picture: PictureSource | null } | null;
}

export interface EditorSession extends EditorDependencies {
  ui: StoreApi<EditorUiState>;
  openSheet: (sheet: EditorSheetName) => void;
  closeSheet: () => void;
}

export const EditorContext = createContext<EditorSession | null>(null);

export function useEditorSession(): EditorSession {
  const session = use(EditorContext);
  if (!session) throw new Error('EditorContext is missing: render this inside PlanEditorScreen.');
  return session;
}

export function useEditorState<Value>(selectValue: (state: PlanEditorState) => Value): Value {
  return useStore(useEditorSession().editor, selectValue);
}

/** Returns the dragged item as it is on this frame, or else the selected item. */
export function useLiveItem(): SelectedItem | null {
  const draft = useEditorState((state) => state.draft);
  const rooms = useEditorState((state) => state.topology.rooms);
  const selectedItem = useEditorState((state) => state.selectedItem);
  return useMemo(
    () => (draft ? (resolveTarget(draft.layout, rooms, draft.target) ?? null) : selectedItem),
    [draft, rooms, selectedItem],
  );
}
