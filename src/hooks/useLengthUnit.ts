import { useStore } from 'zustand';

import type { LengthUnit } from '@/domain/length';

import { useStores } from './useAppContext';

export function useLengthUnit(): LengthUnit {
  return useStore(useStores().settings, (settings) => settings.unit);
}
