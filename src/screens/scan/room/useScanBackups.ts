import { z } from 'zod';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/hooks/useAppContext';
import { getOwnerDirectory } from '@/stores/records/owner';

const roomsSchema = z.array(z.string()).min(1);

/** The finished rooms of a scan, as RoomPlan JSON. */
export interface ScanBackup {
  id: string;
  rooms: readonly string[];
}

/** Keeps a scan on disk until its plan is saved or discarded, so that it survives an app kill. */
export function useScanBackups() {
  const { fileStorage } = useServices();
  const ownerId = useStore(useStores().session, (session) => session.ownerId);
  const directory = `${getOwnerDirectory(ownerId)}/room-scans`;
  const getPath = (id: string) => `${directory}/${id}.json`;

  return {
    saveBackup: ({ id, rooms }: ScanBackup) =>
      fileStorage.writeText(getPath(id), JSON.stringify(rooms)),
    deleteBackup: (id: string) => fileStorage.delete(getPath(id)),
    findBackup: async (): Promise<ScanBackup | null> => {
      const name = (await fileStorage.listNames(directory)).find((entry) =>
        entry.endsWith('.json'),
      );
      if (name === undefined) return null;
      const id = name.replace(/\.json$/, '');
      return { id, rooms: roomsSchema.parse(JSON.parse(await fileStorage.readText(getPath(id)))) };
    },
  };
}
