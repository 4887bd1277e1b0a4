import type { HapticEffect, Haptics } from '@/services/haptics';

export function createFakeHaptics(): Haptics & { playedEffects: HapticEffect[] } {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: (effect) => void playedEffects.push(effect) };
}
