import { useEffect, useState, type PropsWithChildren } from 'react';

import { FailureScreen } from './FailureScreen';
import { LoadingScreen } from './LoadingScreen';
import { NewerDatabaseError } from '../../database/migrateDatabase';
import { useServices } from '../../services/services';
import { createStore, type Store } from '../../store/createStore';
import { StoreContext } from '../../store/useStore';

type StartState =
  { status: 'loading' } | { status: 'ready'; store: Store } | { status: 'failed'; error: Error };

/** Opens the database, and shows the loading or failure screen until the store is ready. */
export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [startState, setStartState] = useState<StartState>({ status: 'loading' });

  useEffect(() => {
    if (startState.status !== 'loading') {
      services.system.hideSplashScreen();
      return;
    }
    createStore(services).then(
      (store) => setStartState({ status: 'ready', store }),
      (error: Error) => setStartState({ status: 'failed', error }),
    );
  }, [services, startState.status]);

  switch (startState.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return (
        <FailureScreen
          kind={startState.error instanceof NewerDatabaseError ? 'newerDatabase' : 'startFailed'}
          error={startState.error}
          onRetry={() => setStartState({ status: 'loading' })}
        />
      );
    case 'ready':
      return <StoreContext value={startState.store}>{children}</StoreContext>;
  }
}
