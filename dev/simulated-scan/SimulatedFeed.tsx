import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Vector3 } from '@/domain/ar/geometry';
import { useProjectedPoints } from '@/hooks/useProjectedPoints';
import type { ArEntity, ArService, ArViewHandle } from '@/services/ar';
import { COLORS } from '@/theme/colors';

export type Edge = readonly [start: Vector3, end: Vector3];

interface SimulatedFeedProps {
  ar: ArService;
  entities: readonly ArEntity[];
  edges: readonly Edge[];
  /** SVG elements in screen points. */
  children?: ReactNode;
}

const ignoreEvent = () => undefined;

/** The simulated room, which carries its own label, with outlines as a scanner draws them. */
export function SimulatedFeed({ ar, entities, edges, children }: SimulatedFeedProps) {
  const viewRef = useRef<ArViewHandle>(null);
  const positions = useMemo(() => edges.flat(), [edges]);
  const getView = useCallback(() => viewRef.current, []);
  const points = useProjectedPoints(getView, positions);

  return (
    <>
      <ar.ArView
        ref={viewRef}
        style={StyleSheet.absoluteFill}
        entities={entities}
        reticleSurface="none"
        onTrackingChange={ignoreEvent}
        onReticleChange={ignoreEvent}
        onEntityLoad={ignoreEvent}
        onSessionError={ignoreEvent}
      />
      <Svg aria-hidden width="100%" height="100%" style={styles.outlines}>
        {LINE_LAYERS.flatMap((layer) =>
          edges.map((_, index) => {
            const [start, end] = points.slice(2 * index);
            if (!start || !end) return null;
            const ends = { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
            return <Line key={`${layer.stroke}${index}`} {...ends} {...layer} />;
          }),
        )}
        {children}
      </Svg>
    </>
  );
}

/** Returns the edges of a closed ring. */
export function listRingEdges(ring: readonly Vector3[]): Edge[] {
  return ring.map((start, index) => [start, ring[(index + 1) % ring.length] ?? start]);
}

export function listBoxEdges(min: Vector3, max: Vector3): Edge[] {
  const createRing = (y: number) => [
    { x: min.x, y, z: min.z },
    { x: max.x, y, z: min.z },
    { x: max.x, y, z: max.z },
    { x: min.x, y, z: max.z },
  ];
  const uprights = createRing(min.y).map((corner): Edge => [corner, { ...corner, y: max.y }]);
  return [...listRingEdges(createRing(min.y)), ...listRingEdges(createRing(max.y)), ...uprights];
}

const LINE_LAYERS = [
  { stroke: COLORS.dark.background, strokeWidth: 6, strokeOpacity: 0.16, strokeLinecap: 'round' },
  { stroke: COLORS.dark.qrBackground, strokeWidth: 2.5, strokeLinecap: 'round' },
] as const;

const styles = StyleSheet.create({
  outlines: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
