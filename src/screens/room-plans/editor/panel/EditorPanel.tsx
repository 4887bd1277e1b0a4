import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

import { useEditorState } from '../editorContext';
import { SelectionPanel } from './SelectionPanel';
import { ToolPanel } from './ToolPanel';
import { Tray } from './Tray';
import type { TrayTab } from './useTrayItems';

/** One height for all three contents, so that the plan does not resize as they alternate. */
const PANEL_HEIGHT = 130;

/** The area under the plan: the active tool's help, the selection's actions, or the tray. */
export function EditorPanel() {
  const insets = useSafeAreaInsets();
  const { models } = useStores();
  const tool = useEditorState((state) => state.tool);
  const target = useEditorState((state) => state.selection);
  const item = useEditorState((state) => state.selectedItem);
  const [tab, setTab] = useState<TrayTab>(() =>
    models.getState().records.size > 0 ? 'models' : 'samples',
  );
  const isTrayShown = tool === 'select' && !item;

  return (
    <View style={[styles.panel, { marginBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {tool !== 'select' && <ToolPanel tool={tool} />}
      {target && item && (
        <SelectionPanel
          key={'id' in target ? target.id : target.kind}
          target={target}
          item={item}
        />
      )}
      {/* The tray stays mounted, which keeps its scroll position for the next item. */}
      <View style={isTrayShown ? styles.tray : styles.hidden}>
        <Tray tab={tab} onChangeTab={setTab} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: PANEL_HEIGHT },
  tray: { height: PANEL_HEIGHT },
  hidden: { display: 'none' },
});
