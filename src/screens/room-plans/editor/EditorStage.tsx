import Maximize from 'lucide-react-native/icons/maximize';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { PLAN_COLORS } from '@/theme/planColors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { FitMessages } from '../fit/FitMessages';
import { PlanCanvas } from './canvas/PlanCanvas';
import { useEditorSession, useEditorState } from './editorContext';
import { Toolbar } from './Toolbar';

/** The paper, with the controls and messages that float over it. */
export function EditorStage({ roomPlanId }: { roomPlanId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { editor, viewports } = useEditorSession();
  const frame = useStore(viewports, (state) => state.frame);

  function fitPlan() {
    viewports.getState().fitLayout(editor.getState().layout);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers can be laid out with no size.
    if (layout.width === 0) return;
    viewports.setState({ frame: layout });
    if (!frame) fitPlan();
  }

  return (
    <View testID="plan-stage" style={styles.stage} onLayout={handleLayout}>
      {frame && <PlanCanvas size={frame} />}
      <View style={styles.messages}>
        <SaveErrorNotice />
        <OpenEndsHint />
        <FitMessages />
      </View>
      <View style={styles.controls}>
        <Toolbar roomPlanId={roomPlanId} />
        <Touchable label={t('roomPlans.editor.fit')} onPress={fitPlan} style={styles.fitButton}>
          <Icon icon={Maximize} />
        </Touchable>
      </View>
    </View>
  );
}

function SaveErrorNotice() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const saveError = useEditorState((state) => state.saveError);
  const save = useEditorState((state) => state.save);
  if (saveError === null) return null;
  return (
    <Notice
      tone="danger"
      title={t('roomPlans.editor.saveFailed')}
      message={getErrorMessage(saveError)}
      action={{ label: t('common.retry'), onPress: () => void save() }}
    />
  );
}

function OpenEndsHint() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useEditorState(({ topology, tool }) =>
    topology.rooms.length === 0 && tool !== 'wall' ? topology.openEnds.length : 0,
  );
  if (count === 0) return null;
  return (
    <View role="status" style={styles.hint}>
      <View style={styles.openEndMark} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4} style={styles.hintText}>
        {t('roomPlans.editor.openEnds', { count })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: PLAN_COLORS.paper },
  messages: { gap: spacing.sm, padding: spacing.sm, pointerEvents: 'box-none' },
  hint: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
  openEndMark: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: colors.danger,
  },
  controls: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  fitButton: {
    width: MIN_TOUCH_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
