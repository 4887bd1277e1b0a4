import { createContext, use } from 'react';

import type { Services } from '@/services/services';
import type { Stores } from '@/stores/createStores';

export const AppContext = createContext<{ services: Services; stores: Stores } | null>(null);

function useAppContext() {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext is missing: render this component inside <App>.');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
