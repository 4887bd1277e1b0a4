import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import { useServices, useStores } from '@/hooks/useAppContext';
import { createPlanEditorStore } from '@/stores/planEditor/planEditorStore';
import { createViewportStore } from '@/stores/planEditor/viewportStore';

import type { EditorSession, EditorUiState } from './editorContext';

/** Creates the stores of one visit to the editor, which saves to `plan` and follows its changes. */
export function useEditorSetup(plan: RoomPlan): EditorSession {
  const { haptics, idGenerator } = useServices();
  const { roomPlans } = useStores();
  const [planHandle] = useState(() => roomPlans.getState().openRoomPlan(plan.id));

  const [session] = useState((): EditorSession => {
    const ui = createStore<EditorUiState>(() => ({ sheet: null, trayDrag: null }));
    return {
      editor: createPlanEditorStore({
        plan,
        savePlan: planHandle.save,
      }),
      viewports: createViewportStore(),
      ui,
      haptics,
      createId: idGenerator.createId,
      openSheet: (sheet) => {
        ui.setState({ sheet });
      },
      closeSheet: () => {
        ui.setState({ sheet: null });
      },
    };
  });

  useEffect(
    () => planHandle.subscribe(session.editor.getState().receivePlan),
    [planHandle, session],
  );
  return session;
}
