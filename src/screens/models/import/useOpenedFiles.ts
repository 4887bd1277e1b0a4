import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import { getOpenedFileName } from '@/domain/model/openedFileUrl';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useIncomingUrl } from '@/hooks/useIncomingUrl';
import { useToast } from '@/hooks/useToast';

import { useModelImport } from './useModelImport';

/** iOS copies an opened file here, below the documents directory, and leaves it to the app. */
const IOS_INBOX_DIRECTORY = 'Inbox';

interface OpenedFile {
  uri: string;
  name: string;
}

/** Imports each file that another app opens in this one. */
export function useOpenedFiles(): void {
  const { fileStorage } = useServices();
  const { session } = useStores();
  const { importFiles } = useModelImport();
  const toast = useToast();
  const isOnboarding = useStore(session, ({ status }) => status === 'onboarding');
  const deferredFiles = useRef<OpenedFile[]>([]);

  async function importOpenedFile(file: OpenedFile): Promise<void> {
    await importFiles([file]);
    if ((await fileStorage.listNames(IOS_INBOX_DIRECTORY)).includes(file.name)) {
      await fileStorage.delete(`${IOS_INBOX_DIRECTORY}/${file.name}`);
    }
  }

  useIncomingUrl((uri) => {
    const name = getOpenedFileName(uri);
    if (name === null) return;
    if (isOnboarding) {
      // Leaving onboarding closes every pushed screen, so the import waits until it has.
      deferredFiles.current.push({ uri, name });
      session.getState().continueAsGuest().catch(toast.showError);
    } else {
      importOpenedFile({ uri, name }).catch(toast.showError);
    }
  });

  const importDeferredFiles = useEffectEvent(() => {
    for (const file of deferredFiles.current.splice(0)) {
      importOpenedFile(file).catch(toast.showError);
    }
  });

  useEffect(() => {
    if (!isOnboarding) importDeferredFiles();
  }, [isOnboarding]);
}
