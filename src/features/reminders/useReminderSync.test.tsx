import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { renderApp } from '../../../dev/testing/renderApp';

function launchFromNotification(jobs) {
  const services = createFakeServices();
  services.notifications.tapNotification('/job/job-1');
  return renderApp({ services, jobs });
}

test('opens the job of a notification that is tapped while the app runs', async () => {
  const { services } = await renderApp({ jobs: [buildJob()] });

  await act(() => services.notifications.tapNotification('/job/job-1'));

  expect(await screen.findByDisplayValue('Logo redesign')).toBeOnTheScreen();
});

test('returns to the calendar from the job of the notification that launched the app', async () => {
  const { user, getUrl } = await launchFromNotification([buildJob()]);
  await screen.findByDisplayValue('Logo redesign');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(getUrl()).toBe('/'));
});

test('explains that the job of a notification has been deleted', async () => {
  await launchFromNotification([]);

  expect(await screen.findByText(/deleted/)).toBeOnTheScreen();
});
