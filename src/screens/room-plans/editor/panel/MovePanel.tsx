import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { CM_PER_FOOT, CM_PER_INCH, formatLength } from '@/domain/length';
import { canNudge, nudgeTarget } from '@/domain/roomPlan/edit/nudge';
import { setPlacementPose } from '@/domain/roomPlan/edit/placementEdits';
import type { PlanTarget } from '@/domain/roomPlan/edit/planTargets';
import type { Point } from '@/domain/roomPlan/geometry/point';
import { spacing } from '@/theme/tokens';

import { DIRECTION_NAMES, DIRECTIONS } from '../directions';
import { useEditorSession, useEditorState } from '../editorContext';
import { ToolButton } from '../ToolButton';

const STEPS = [
  { lengthsCm: { cm: 1, in: CM_PER_INCH / 2 }, degrees: 1 },
  { lengthsCm: { cm: 10, in: 3 * CM_PER_INCH }, degrees: 15 },
  { lengthsCm: { cm: 50, in: CM_PER_FOOT }, degrees: 45 },
] as const;
const TURNS = [
  { name: 'turnLeft', icon: RotateCcw, sign: -1 },
  { name: 'turnRight', icon: RotateCw, sign: 1 },
] as const;

/** Moves the selection in exact steps, with no dragging. */
export function MovePanel({ target, onDone }: { target: PlanTarget; onDone: () => void }) {
  const { t } = useTranslation();
  const { editor, createId } = useEditorSession();
  const layout = useEditorState((state) => state.layout);
  const unit = useEditorState((state) => state.unit);
  const item = useEditorState((state) => state.selectedItem);
  const [step, setStep] = useState<(typeof STEPS)[number]>(STEPS[1]);
  const { commit } = editor.getState();

  function moveTarget(direction: Point) {
    const moved = nudgeTarget(layout, target, {
      direction,
      distanceCm: step.lengthsCm[unit],
      createId,
    });
    commit(moved.layout, moved.target);
  }

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View role="radiogroup" aria-label={t('roomPlans.move.step')} style={styles.steps}>
          {STEPS.map((option) => (
            <Chip
              key={option.degrees}
              label={formatLength(option.lengthsCm[unit], unit)}
              isSelected={option === step}
              onPress={() => {
                setStep(option);
              }}
            />
          ))}
        </View>
        <Button label={t('common.done')} variant="ghost" isCompact onPress={onDone} />
      </View>
      <View style={styles.buttons}>
        {DIRECTION_NAMES.filter((name) => canNudge(layout, target, DIRECTIONS[name].vector)).map(
          (name) => (
            <ToolButton
              key={name}
              variant="raised"
              icon={DIRECTIONS[name].icon}
              label={t(`roomPlans.move.${name}`)}
              caption={t(`roomPlans.sheets.directions.${name}`)}
              onPress={() => {
                moveTarget(DIRECTIONS[name].vector);
              }}
            />
          ),
        )}
        {item?.kind === 'placement' &&
          TURNS.map(({ name, icon, sign }) => (
            <ToolButton
              key={name}
              variant="raised"
              icon={icon}
              label={t(`roomPlans.move.${name}`, { degrees: step.degrees })}
              caption={`${step.degrees}°`}
              onPress={() => {
                const rotationDeg = item.placement.rotationDeg + sign * step.degrees;
                commit(setPlacementPose(layout, item.placement.id, { rotationDeg }));
              }}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  steps: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  buttons: { minHeight: 60, flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md },
});
