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
  const planId = plan.id;

  const [session] = useState((): EditorSession => {
    const ui = createStore<EditorUiState>(() => ({ sheet: null, trayDrag: null }));
    return {
      editor: createPlanEditorStore({
        plan,
        savePlan: (changes) => roomPlans.getState().updateRoomPlan(planId, changes),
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
    () =>
      roomPlans.getState().subscribeToExternalChanges(planId, (externalPlan) => {
        if (externalPlan) session.editor.getState().receivePlan(externalPlan);
      }),
    [roomPlans, planId, session],
  );
  return session;
}
