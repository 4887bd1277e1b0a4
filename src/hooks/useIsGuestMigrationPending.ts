import { useStore } from 'zustand';

import { useStores } from './useAppContext';

/** Whether the guest's records may still move to the account, so that a missing one may return. */
export function useIsGuestMigrationPending(): boolean {
  const { localData, session } = useStores();
  const isUndecided = useStore(localData, (state) => state.guestMigration.status !== 'idle');
  const isNewAccount = useStore(session, (state) => state.isNewAccount);
  return isUndecided || isNewAccount;
}
