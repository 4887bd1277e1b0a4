import Keyboard from 'lucide-react-native/icons/keyboard';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';

import type { EditorTool } from '@/stores/planEditor/planEditorStore';

import { useEditorSession } from '../editorContext';
import { ToolButton } from '../ToolButton';
import { PanelFrame } from './PanelFrame';

/** Says how to use the active tool, and offers the way that needs no touch on the plan. */
export function ToolPanel({ tool }: { tool: Exclude<EditorTool, 'select'> }) {
  const { t } = useTranslation();
  const { editor, openSheet } = useEditorSession();
  const isWallTool = tool === 'wall';

  return (
    <PanelFrame
      title={t(`roomPlans.tools.titles.${tool}`)}
      summary={t(isWallTool ? 'roomPlans.tools.wallHint' : 'roomPlans.tools.openingHint')}
      onDone={() => {
        editor.getState().setTool('select');
      }}
    >
      <ToolButton
        variant="raised"
        icon={isWallTool ? Keyboard : List}
        label={t(isWallTool ? 'roomPlans.tools.typeWall' : 'roomPlans.tools.chooseWall')}
        onPress={() => {
          openSheet(isWallTool ? 'newWall' : 'items');
        }}
      />
    </PanelFrame>
  );
}
