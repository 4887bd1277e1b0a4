import { View } from 'react-native';

import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import { createThemedStyles } from '@/theme/useTheme';

import { EditorContext } from './editor/editorContext';
import { EditorHeader } from './editor/EditorHeader';
import { EditorStage } from './editor/EditorStage';
import { EditorPanel } from './editor/panel/EditorPanel';
import { EditorSheets } from './editor/sheets/EditorSheets';
import { UnsavedChangesGuard } from './editor/sheets/UnsavedChangesGuard';
import { useEditorSetup } from './editor/useEditorSetup';
import { RoomPlanGate } from './RoomPlanGate';

export function PlanEditorScreen({ roomPlanId }: { roomPlanId: string }) {
  return (
    <RoomPlanGate roomPlanId={roomPlanId}>
      {(plan) => <PlanEditor key={plan.id} plan={plan} />}
    </RoomPlanGate>
  );
}

function PlanEditor({ plan }: { plan: RoomPlan }) {
  const styles = useStyles();
  const session = useEditorSetup(plan);
  return (
    <EditorContext value={session}>
      <View style={styles.screen}>
        <EditorHeader name={plan.name} />
        <EditorStage roomPlanId={plan.id} />
        <EditorPanel />
      </View>
      <EditorSheets plan={plan} />
      <UnsavedChangesGuard />
    </EditorContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
