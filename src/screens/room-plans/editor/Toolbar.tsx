import { useNavigation } from '@react-navigation/native';
import Box from 'lucide-react-native/icons/box';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Grid from 'lucide-react-native/icons/grid-2x2';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { useEditorSession, useEditorState } from './editorContext';
import { ToolButton } from './ToolButton';

const TOOLS = [
  { tool: 'select', icon: MousePointer },
  { tool: 'wall', icon: BrickWall },
  { tool: 'door', icon: DoorOpen },
  { tool: 'window', icon: Grid },
] as const;

export function Toolbar({ roomPlanId }: { roomPlanId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { setTool } = useEditorSession().editor.getState();
  const activeTool = useEditorState((state) => state.tool);

  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label={t('roomPlans.tools.label')} style={styles.tools}>
        {TOOLS.map(({ tool, icon }) => (
          <ToolButton
            key={tool}
            icon={icon}
            label={t(`roomPlans.tools.${tool}`)}
            isSelected={tool === activeTool}
            onPress={() => {
              setTool(tool);
            }}
          />
        ))}
      </View>
      <ToolButton
        icon={Box}
        label={t('roomPlans.editor.view3d')}
        caption={t('roomPlans.editor.view3dShort')}
        variant="accent"
        onPress={() => {
          navigation.navigate('RoomPreview', { roomPlanId });
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flex: 1,
    maxWidth: 360,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  tools: { flex: 4, flexDirection: 'row' },
}));
