import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('device-calendar', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/event', { data: 'sample' });
  await captureState('explanation');
  await app.tapButton(t('deviceCalendar.access.undetermined.action'));
  await page.getByRole('textbox').waitFor();
  await captureState('new-event');

  await app.tapButton(new RegExp(`^${t('deviceCalendar.editor.endTime')}`));
  await app.fillField(t('deviceCalendar.editor.endTime'), '08:00');
  await app.tapButton(t('common.save'));
  await page.getByText(t('common.validation.required')).waitFor();
  await captureState('validation');

  await app.tapButton(new RegExp(`${t('deviceCalendar.editor.changeCalendar')}$`));
  await page.getByText(t('deviceCalendar.settings.writeSection')).waitFor();
  await captureState('settings');
  await app.tapButton(t('common.back'));
  await app.tapButton(new RegExp(`^${t('deviceCalendar.editor.endDate')}`));
  await captureState('date-picker');

  await openApp('/?date=2027-02-25');
  await app.tapButton(/^(Pilates|필라테스)/, app.sheet);
  await page.getByText(t('deviceCalendar.editor.recurring')).waitFor();
  await app.sheet.waitFor({ state: 'hidden' });
  await captureState('recurring');
  await app.tapButton(t('deviceCalendar.editor.delete'));
  await captureState('delete');

  await openApp('/?date=2027-02-20');
  await app.tapButton(/^(Mum|엄마)/, app.sheet);
  await page.getByText(t('deviceCalendar.editor.readOnly')).waitFor();
  await app.sheet.waitFor({ state: 'hidden' });
  await captureState('read-only');

  await openApp('/event?eventKey=deleted');
  await captureState('missing');
  await openApp('/settings/calendars', { calendarPermission: 'denied' });
  await captureState('denied');
});

defineScreenshots('device-calendar-fault', async ({ page, t, openApp, captureState }) => {
  const failureText = page.getByText(t('deviceCalendar.access.failed.title'));
  await openApp('/', { data: 'sample', calendarPermission: 'granted', calendars: 'unreadable' });
  await failureText.waitFor();
  await captureState('month');
  await openApp('/settings/calendars');
  await page.getByText(t('deviceCalendar.access.failed.message')).waitFor();
  await captureState('settings');

  await openApp('/settings/calendars', { calendars: 'working' });
  await page.getByRole('radio', { name: /^(Work|업무)$/ }).check();
  await openApp('/settings/calendars', { calendars: 'workRemoved' });
  await page.getByText(t('deviceCalendar.settings.writeSection')).waitFor();
  await captureState('removed-calendar');
});
