import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

export const DIRECTION_NAMES = ['left', 'up', 'down', 'right'] as const;

export type DirectionName = (typeof DIRECTION_NAMES)[number];

export const DIRECTIONS = {
  left: { icon: ArrowLeft, vector: { x: -1, y: 0 }, clockwiseNext: 'up' },
  up: { icon: ArrowUp, vector: { x: 0, y: -1 }, clockwiseNext: 'right' },
  down: { icon: ArrowDown, vector: { x: 0, y: 1 }, clockwiseNext: 'left' },
  right: { icon: ArrowRight, vector: { x: 1, y: 0 }, clockwiseNext: 'down' },
} as const;
