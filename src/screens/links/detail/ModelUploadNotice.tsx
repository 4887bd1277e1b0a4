import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useLinks } from '@/hooks/queries/linkQueries';
import { useStores } from '@/hooks/useAppContext';
import { useModelSyncStatus } from '@/hooks/useModelSyncStatus';
import { ModelNotices } from '@/screens/models/detail/ModelNotices';

/** Shows the upload of a changed model, and then refreshes the link, which holds its size. */
export function ModelUploadNotice({ modelId }: { modelId: string }) {
  const model = useStore(useStores().models, ({ records }) => records.get(modelId));
  const isPending = useModelSyncStatus(modelId).state !== 'synced';
  const { refetch } = useLinks();
  const wasPending = useRef(isPending);

  useEffect(() => {
    if (wasPending.current && !isPending) void refetch();
    wasPending.current = isPending;
  }, [isPending, refetch]);

  return model && isPending && <ModelNotices model={model} />;
}
