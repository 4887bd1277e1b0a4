import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Viewport } from '@/domain/roomPlan/viewport';

import { useEditorSession } from '../editorContext';

/**
 * Moves `children`, which are drawn for `drawnViewport`, with the fingers and without a render.
 * The outer view applies the live viewport and the inner one undoes the drawn viewport. The inner
 * one changes in the same commit as `children`, so drawing again never makes the plan jump.
 */
export function Camera({
  drawnViewport,
  children,
}: {
  drawnViewport: Viewport;
  children: ReactNode;
}) {
  const { viewports } = useEditorSession();
  const liveViewport = useSharedValue(drawnViewport);

  useEffect(() => {
    liveViewport.set(viewports.getState().viewport);
    return viewports.subscribe(({ viewport }) => {
      liveViewport.set(viewport);
    });
  }, [viewports, liveViewport]);

  const liveStyle = useAnimatedStyle(() => {
    const { offsetX, offsetY, pointsPerCm } = liveViewport.get();
    return {
      transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: pointsPerCm }],
    };
  });
  const transform = [
    { scale: 1 / drawnViewport.pointsPerCm },
    { translateX: -drawnViewport.offsetX },
    { translateY: -drawnViewport.offsetY },
  ];

  return (
    <Animated.View aria-hidden style={[styles.layer, liveStyle]}>
      <View style={[styles.layer, { transform }]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: '0px 0px', pointerEvents: 'none' },
});
