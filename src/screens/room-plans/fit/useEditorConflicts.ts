import { useMemo } from 'react';

import { findConflicts, isConflictError } from '@/domain/fit/conflicts';
import { createPlanSpace } from '@/domain/fit/obstacles';

import { useEditorState, useLiveItem } from '../editor/editorContext';

/** Checks the saved plan once for each edit, and only the dragged or selected item on each frame. */
export function useEditorConflicts() {
  const layout = useEditorState((state) => state.layout);
  const topology = useEditorState((state) => state.topology);
  const liveItem = useLiveItem();
  const livePlacement = liveItem?.kind === 'placement' ? liveItem.placement : null;

  const space = useMemo(() => createPlanSpace(layout, topology), [layout, topology]);
  const misplacedItems = useMemo(
    () =>
      layout.placements.filter((placement) =>
        findConflicts(space, placement).some(isConflictError),
      ),
    [layout, space],
  );
  return {
    misplacedItems,
    livePlacement,
    liveConflicts: livePlacement ? findConflicts(space, livePlacement) : [],
  };
}
