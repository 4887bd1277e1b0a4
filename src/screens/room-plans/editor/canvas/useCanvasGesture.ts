import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';

import { toDegrees } from '@/domain/angle';
import type { PlanLabel } from '@/domain/roomPlan/drawing/labels';
import { useToast } from '@/hooks/useToast';
import { createCanvasController } from '@/stores/planEditor/canvasController';

import { useEditorSession } from '../editorContext';

const TAP_SLOP_PT = 8;
/** A long press has no other meaning here, so a slow, careful tap still counts. */
const MAX_TAP_DURATION_MS = 10_000;

/** Handlers run on the JavaScript thread, because hit tests and snapping read the plan. */
export function useCanvasGesture(labels: readonly PlanLabel[]) {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const session = useEditorSession();
  const controller = useMemo(() => createCanvasController(session), [session]);

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP_PT)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(({ x, y }, isCompleted) => {
      if (!isCompleted) return;
      const outcome = controller.tap({ x, y }, labels);
      if (outcome === 'editDimension') session.openSheet('wallSize');
      else if (outcome !== 'done') showInfo(t(`roomPlans.editor.${outcome}`));
    });

  const drag = Gesture.Pan()
    .withTestId('plan-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(TAP_SLOP_PT)
    .onBegin(({ x, y }) => {
      controller.touchDown({ x, y });
    })
    .onStart(({ x, y }) => {
      controller.startDrag();
      controller.moveDrag({ x, y });
    })
    .onUpdate(({ x, y }) => {
      controller.moveDrag({ x, y });
    })
    .onEnd((_, isCompleted) => {
      controller.endDrag(isCompleted);
    });

  const startTwoFingers = () => {
    controller.startTwoFingers();
  };
  const endTwoFingers = (_: unknown, isCompleted: boolean) => {
    controller.endTwoFingers(isCompleted);
  };

  const pinch = Gesture.Pinch()
    .withTestId('plan-pinch')
    .runOnJS(true)
    .onStart(startTwoFingers)
    .onChange(({ scaleChange }) => {
      controller.pinch(scaleChange);
    })
    .onEnd(endTwoFingers);

  const rotation = Gesture.Rotation()
    .withTestId('plan-rotation')
    .runOnJS(true)
    .onStart(startTwoFingers)
    .onUpdate((event) => {
      controller.rotate(toDegrees(event.rotation));
    })
    .onEnd(endTwoFingers);

  const twoFingerPan = Gesture.Pan()
    .withTestId('plan-two-finger-pan')
    .runOnJS(true)
    .minPointers(2)
    .minDistance(TAP_SLOP_PT)
    .averageTouches(true)
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (first && second) controller.twoFingersDown(first, second);
    })
    .onStart(startTwoFingers)
    .onChange(({ changeX, changeY }) => {
      controller.panWithTwoFingers({ x: changeX, y: changeY });
    })
    .onEnd(endTwoFingers);

  return Gesture.Race(Gesture.Simultaneous(drag, pinch, rotation, twoFingerPan), tap);
}
