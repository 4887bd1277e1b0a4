import { getOpenedFileName } from '@/domain/model/openedFileUrl';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useIncomingUrl } from '@/hooks/useIncomingUrl';
import { useToast } from '@/hooks/useToast';

import { useModelImport } from './useModelImport';

/** iOS copies an opened file here, below the documents directory, and leaves it to the app. */
const IOS_INBOX_DIRECTORY = 'Inbox';

/** Imports each file that another app opens in this one. */
export function useOpenedFiles(): void {
  const { fileStorage } = useServices();
  const { session } = useStores();
  const { importFile } = useModelImport();
  const toast = useToast();

  async function importOpenedFile(uri: string, name: string): Promise<void> {
    // Opening a file before onboarding states the intent clearly enough to skip it.
    if (session.getState().status === 'onboarding') await session.getState().continueAsGuest();
    await importFile({ uri, name });
    if ((await fileStorage.listNames(IOS_INBOX_DIRECTORY)).includes(name)) {
      await fileStorage.delete(`${IOS_INBOX_DIRECTORY}/${name}`);
    }
  }

  useIncomingUrl((url) => {
    const name = getOpenedFileName(url);
    if (name !== null) importOpenedFile(url, name).catch(toast.showError);
  });
}
