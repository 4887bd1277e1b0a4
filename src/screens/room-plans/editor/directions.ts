import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { Point } from '@/domain/roomPlan/geometry/point';

export const DIRECTION_NAMES = ['left', 'up', 'down', 'right'] as const;

export type DirectionName = (typeof DIRECTION_NAMES)[number];

export const DIRECTIONS = {
  left: { icon: ArrowLeft, vector: { x: -1, y: 0 } },
  up: { icon: ArrowUp, vector: { x: 0, y: -1 } },
  down: { icon: ArrowDown, vector: { x: 0, y: 1 } },
  right: { icon: ArrowRight, vector: { x: 1, y: 0 } },
} as const;

export function getNearestDirectionName({ x, y }: Point): DirectionName {
  if (Math.abs(x) >= Math.abs(y)) return x < 0 ? 'left' : 'right';
  return y < 0 ? 'up' : 'down';
}
