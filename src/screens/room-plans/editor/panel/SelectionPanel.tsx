import { useState } from 'react';

import type { PlanTarget } from '@/domain/roomPlan/edit/planTargets';
import type { SelectedItem } from '@/domain/roomPlan/edit/selection';

import { useEditorSession } from '../editorContext';
import { ToolButton } from '../ToolButton';
import { useItemText } from '../useItemText';
import { MovePanel } from './MovePanel';
import { PanelFrame } from './PanelFrame';
import { useItemActions } from './useItemActions';

export function SelectionPanel({ target, item }: { target: PlanTarget; item: SelectedItem }) {
  const { editor } = useEditorSession();
  const [isMoving, setIsMoving] = useState(false);
  const { name, summary } = useItemText()(item);
  const actions = useItemActions(item, () => {
    setIsMoving(true);
  });

  if (isMoving)
    return (
      <MovePanel
        target={target}
        onDone={() => {
          setIsMoving(false);
        }}
      />
    );
  return (
    <PanelFrame
      title={name}
      summary={summary}
      onDone={() => {
        editor.getState().select(null);
      }}
    >
      {actions.map((action) => (
        <ToolButton key={action.label} {...action} />
      ))}
    </PanelFrame>
  );
}
