import { screen } from '@testing-library/react-native';

import { buildJob } from '../../dev/sampleData/buildJob';
import { renderApp } from '../../dev/testing/renderApp';

test('shows a commit on a tab that was in the background when it was made', async () => {
  const { user } = await renderApp({
    jobs: [buildJob({ title: 'Lookbook', workItems: [{ startDate: '2027-02-18' }] })],
  });
  await screen.findByLabelText('Thursday, February 18, Lookbook');
  await user.press(screen.getByLabelText('Jobs'));
  await user.press(await screen.findByRole('button', { name: /^Lookbook/ }));
  await user.paste(await screen.findByLabelText('Title'), 'Catalogue');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await user.press(await screen.findByLabelText('Calendar'));

  expect(await screen.findByLabelText('Thursday, February 18, Catalogue')).toBeOnTheScreen();
});
