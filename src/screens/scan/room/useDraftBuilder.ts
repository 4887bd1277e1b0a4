import { useServices } from '@/hooks/useAppContext';

import type { PlanDraft } from '../planDraft';
import type { ScanBackup } from './useScanBackups';
import { useScanConverter } from './useScanConverter';

/** Returns the function that merges scanned rooms, or lays them side by side when that fails. */
export function useDraftBuilder(): (scan: ScanBackup) => Promise<PlanDraft> {
  const { roomCapture } = useServices();
  const convertJsons = useScanConverter();

  return async ({ id: backupId, rooms }) => {
    if (rooms.length === 1) return { backupId, layout: convertJsons(rooms) };
    try {
      return { backupId, layout: convertJsons([await roomCapture.mergeRooms(rooms)]) };
    } catch {
      return { backupId, layout: convertJsons(rooms), hasMergeFailed: true };
    }
  };
}
