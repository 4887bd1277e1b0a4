export type HapticEffect = 'selection' | 'light' | 'medium' | 'success' | 'warning' | 'error';

export interface Haptics {
  play: (effect: HapticEffect) => void;
}
