import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { createTestStore, type TestStoreOptions } from './createTestStore';
import { createDrizzleDatabase } from '../../src/database/createDrizzleDatabase';
import { AppProviders } from '../../src/features/shell/AppProviders';
import { DIALOG_TEST_ID, FakeDialogHost } from '../fakes/FakeDialogHost';

interface RenderAppOptions extends TestStoreOptions {
  url?: string;
}

/** Starts the whole app at `url` on a fake device. To restart it, unmount and pass the same `services` again. */
export async function renderApp({ url = '/', ...storeOptions }: RenderAppOptions = {}) {
  const { store, services } = await createTestStore(storeOptions);
  const hideSplashScreen = jest.spyOn(services.system, 'hideSplashScreen').mockClear();

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services}>
        {children}
        <FakeDialogHost dialogs={services.dialogs} />
      </AppProviders>
    );
  }

  const view = await renderRouter('./src/app', { initialUrl: url, wrapper: Wrapper });
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());

  return {
    services,
    /** For asserting on stored rows: `findJob(database, jobId)`. */
    database: createDrizzleDatabase(store.connection),
    user: userEvent.setup(),
    getUrl: () => view.getPathnameWithParams(),
  };
}

/** Returns queries that search the open native dialog. */
export async function findDialog() {
  return within(await screen.findByTestId(DIALOG_TEST_ID));
}

/** Returns queries that search the open sheet. */
export async function findSheet() {
  return within(await screen.findByTestId('bottom-sheet'));
}
