import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { drawAnnotations, findRoomCaptions } from '@/domain/roomPlan/drawing/annotations';
import { getVisibleBounds, type ScreenSize } from '@/domain/roomPlan/viewport';
import { getDrawnBounds } from '@/stores/planEditor/viewportStore';

import { useObjectName } from '../../drawing/useObjectName';
import { useEditorSession, useEditorState } from '../editorContext';
import { Camera } from './Camera';
import { LiveLayer } from './LiveLayer';
import { PlanLayers } from './PlanLayers';
import { useCanvasGesture } from './useCanvasGesture';

export function PlanCanvas({ size }: { size: ScreenSize }) {
  const { t } = useTranslation();
  const viewport = useStore(useEditorSession().viewports, (state) => state.drawnViewport);
  const annotations = useAnnotations(viewport.pointsPerCm);
  const gesture = useCanvasGesture(annotations.labels);
  const drawnWindow = useMemo(
    () => ({ viewport, bounds: getDrawnBounds(viewport, size) }),
    [viewport, size],
  );
  const visibleWindow = useMemo(
    () => ({ viewport, bounds: getVisibleBounds(viewport, size) }),
    [viewport, size],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('roomPlans.editor.canvas')}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Camera drawnViewport={viewport}>
          <PlanLayers window={drawnWindow} annotations={annotations} />
          <LiveLayer window={visibleWindow} />
        </Camera>
      </View>
    </GestureDetector>
  );
}

function useAnnotations(pointsPerCm: number) {
  const getObjectName = useObjectName();
  const layout = useEditorState((state) => state.layout);
  const topology = useEditorState((state) => state.topology);
  const unit = useEditorState((state) => state.unit);
  const captions = useMemo(() => findRoomCaptions(layout, topology.rooms), [layout, topology]);
  return useMemo(
    () => drawAnnotations({ layout, topology, captions }, { unit, pointsPerCm, getObjectName }),
    [layout, topology, captions, unit, pointsPerCm, getObjectName],
  );
}
