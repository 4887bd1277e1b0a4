import { useState } from 'react';

import { formatLengthValue, type LengthUnit } from '@/domain/length';
import type { ViewItemSize, ViewMode } from '@/domain/viewItem/viewItem';
import { getSizePresets, parseSide, type SideResult } from '@/domain/viewItem/viewItemSize';

export type SideName = keyof ViewItemSize;

export interface SizeForm {
  texts: Record<SideName, string>;
  results: Record<SideName, SideResult>;
  /** The last valid size, so that the preview holds still while a field is being retyped. */
  size: ViewItemSize;
  isValid: boolean;
  setText: (side: SideName, text: string) => void;
  setSize: (size: ViewItemSize) => void;
}

type SizeEntry = Pick<SizeForm, 'texts' | 'size'>;

/** Keeps one typed size for each mode and unit. */
export function useSizeForm(mode: ViewMode, unit: LengthUnit): SizeForm {
  const [entries, setEntries] = useState<Partial<Record<string, SizeEntry>>>({});
  const key = `${mode} ${unit}`;
  const { texts, size } = entries[key] ?? createEntry(getSizePresets(mode, unit)[0], unit);
  const results = {
    widthCm: parseSide(texts.widthCm, unit),
    heightCm: parseSide(texts.heightCm, unit),
  };

  return {
    texts,
    results,
    size,
    isValid: 'sideCm' in results.widthCm && 'sideCm' in results.heightCm,
    setText(side, text) {
      const result = parseSide(text, unit);
      const entry = { texts: { ...texts }, size: { ...size } };
      // A clock's diameter is both of its sides.
      for (const name of mode === 'clock' ? (['widthCm', 'heightCm'] as const) : [side]) {
        entry.texts[name] = text;
        if ('sideCm' in result) entry.size[name] = result.sideCm;
      }
      setEntries({ ...entries, [key]: entry });
    },
    setSize(nextSize) {
      setEntries({ ...entries, [key]: createEntry(nextSize, unit) });
    },
  };
}

function createEntry(size: ViewItemSize, unit: LengthUnit): SizeEntry {
  const texts = {
    widthCm: formatLengthValue(size.widthCm, unit),
    heightCm: formatLengthValue(size.heightCm, unit),
  };
  return { texts, size };
}
