import { CalendarPage } from '../pages/CalendarPage';
import { defineScreenshots } from '../support/defineScreenshots';

const CURRENT_DATE = '2027-02-17';

defineScreenshots('calendar', async ({ app, t, formatLongDate, formatYearMonth, openApp, captureState }) => {
  const calendar = new CalendarPage(app);
  await openApp('/', { data: 'sample', calendarPermission: 'granted' });
  await captureState('month');

  const liftFinger = await calendar.dragFinger(320, 140);
  await captureState('mid-swipe');
  await liftFinger();
  await app.tap(calendar.getMonthButton(formatYearMonth('2027-03')));
  await captureState('month-picker');
  await app.tap(app.sheet.getByRole('radio', { name: formatYearMonth('2027-03') }));
  await app.sheet.waitFor({ state: 'hidden' });
  await captureState('next-month');

  await app.tapButton(t('calendar.goToToday'));
  await calendar.openDay(formatLongDate(CURRENT_DATE, CURRENT_DATE));
  await captureState('day');
  await app.tapButton(t('calendar.day.addItem'));
  await captureState('job-chooser');
  await app.sheet.getByPlaceholder(t('calendar.jobChooser.search')).fill('zzz');
  await app.sheet.getByText(t('calendar.jobChooser.noResults')).waitFor();
  await captureState('job-chooser-no-results');
  await app.tapButton(t('common.back'));
  await app.tap(app.sheet.getByRole('checkbox').first());
  await app.sheet.getByRole('alert').waitFor();
  await app.sheet.getByRole('alert').waitFor({ state: 'hidden' });
  await captureState('day-item-done');
});

defineScreenshots('calendar-crowded', async ({ app, formatLongDate, openApp, captureState }) => {
  await openApp('/', { data: 'crowded', calendarPermission: 'granted', now: '2027-05-13T09:41' });
  await captureState('six-rows');
  await new CalendarPage(app).openDay(formatLongDate('2027-05-13', CURRENT_DATE));
  await captureState('day');
});

defineScreenshots('calendar-empty', async ({ app, formatLongDate, openApp, captureState }) => {
  const calendar = new CalendarPage(app);
  await openApp('/', { data: 'empty' });
  await app.page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureState('first-launch');
  await calendar.openDay(formatLongDate(CURRENT_DATE, CURRENT_DATE));
  await captureState('day');

  await openApp('/?month=2025-05', { calendarPermission: 'denied' });
  await captureState('denied');
  await calendar.openDay(formatLongDate('2025-05-05', CURRENT_DATE));
  await captureState('denied-holiday');
});
