import { ScheduleTypesPage } from '../pages/ScheduleTypesPage';
import { expect, test } from '../support/test';

test('acceptance check 7: a custom type dragged above Meeting stays there after a restart', async ({
  app,
  page,
}) => {
  const scheduleTypes = new ScheduleTypesPage(page);
  const expectedNames = ['Deadline', 'Payment', 'Visit', 'Shoot', 'Meeting', 'Contact'];
  await app.open('/settings', { data: 'empty' });
  await app.tapButton('Schedule types');
  await app.tapButton('Add type');
  await app.fillField('Name', 'Shoot');
  await app.tapButton('Save');

  await scheduleTypes.dragType('Shoot', 'Meeting');
  await expect.poll(() => scheduleTypes.listTypeNames()).toEqual(expectedNames);
  await page.reload();

  await expect.poll(() => scheduleTypes.listTypeNames()).toEqual(expectedNames);
});

test('returns a dragged type to its position when the write fails', async ({ app, page }) => {
  const contactRow = page.getByRole('button', { name: 'Contact', exact: true });
  await app.open('/settings/schedule-types', { data: 'sample', storage: 'full' });
  const initialBox = await contactRow.boundingBox();

  await new ScheduleTypesPage(page).dragType('Contact', 'Visit');

  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
  await expect.poll(() => contactRow.boundingBox()).toEqual(initialBox);
});
