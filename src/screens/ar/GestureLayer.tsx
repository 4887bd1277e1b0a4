import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ArController } from './arController';

/** Covers the AR view, so that the native view never handles a touch itself. */
export function GestureLayer({ controller }: { controller: ArController }) {
  const { t } = useTranslation();
  const gesture = useMemo(() => createGesture(controller), [controller]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={t('ar.cameraView')}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

// A query rejects only when the view unmounts during the gesture, which makes its result moot.
const ignoreRejection = () => undefined;

function createGesture(controller: ArController) {
  const tap = Gesture.Tap()
    .withTestId('ar-tap')
    .runOnJS(true)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) controller.tap({ x, y }).catch(ignoreRejection);
    });
  const drag = Gesture.Pan()
    .withTestId('ar-drag')
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      controller.prepareDrag({ x, y });
    })
    .onUpdate(({ x, y }) => {
      controller.drag({ x, y }).catch(ignoreRejection);
    });
  const rotation = Gesture.Rotation()
    .withTestId('ar-rotate')
    .runOnJS(true)
    .onStart(controller.startRotation)
    .onUpdate((event) => {
      controller.rotate(event.rotation);
    });
  const pinch = Gesture.Pinch()
    .withTestId('ar-pinch')
    .runOnJS(true)
    .onStart(controller.startPinch)
    .onUpdate((event) => {
      controller.pinch(event.scale);
    });

  return Gesture.Race(tap, Gesture.Simultaneous(drag, rotation, pinch));
}
