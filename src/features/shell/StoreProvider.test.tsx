import { render, screen, userEvent } from '@testing-library/react-native';

import { AppProviders } from './AppProviders';
import { failStatements } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { findJob } from '../../database/queries/jobs';
import { useStore } from '../../store/useStore';
import { Text } from '../../ui/Text';

function StoredJobTitle() {
  return <Text>{useStore().runQuery(findJob, 'job-1').title}</Text>;
}

function renderStoredJobTitle(services) {
  return render(
    <AppProviders services={services}>
      <StoredJobTitle />
    </AppProviders>,
  );
}

test('opens the stored data on a retry after a failed start', async () => {
  const { services } = await createTestStore({ jobs: [buildJob({ title: 'Lookbook' })] });
  const stopFailing = failStatements(services.sqlite);
  await renderStoredJobTitle(services);
  await screen.findByRole('heading', { name: 'Couldn’t open your records' });

  stopFailing();
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Lookbook')).toBeOnTheScreen();
});

test('asks for an update when the database is from a newer release', async () => {
  const { store, services } = await createTestStore();
  store.connection.executeStatement('update __drizzle_migrations set created_at = created_at + 1', []);

  await renderStoredJobTitle(services);

  expect(await screen.findByRole('heading', { name: 'Update Payday Cat to continue' })).toBeOnTheScreen();
});
