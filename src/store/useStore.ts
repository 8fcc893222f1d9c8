import { createContext, use } from 'react';
import { useSnapshot } from 'valtio/react';

import type { Store, StoreState } from './createStore';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore must be called inside StoreContext');
  return store;
}

/** Returns the mirrored state. The component renders again when a field that it has read changes. */
export function useStoreState(): Readonly<StoreState> {
  return useSnapshot(useStore().state, { sync: true }) as StoreState;
}
