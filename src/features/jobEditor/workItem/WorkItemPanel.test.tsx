import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createFakeDeviceCalendar } from '../../../../dev/fakes/deviceCalendar';
import { buildDeviceEvent } from '../../../../dev/sampleData/buildDeviceEvent';
import { buildJob } from '../../../../dev/sampleData/buildJob';
import { renderJobEditor } from '../../../../dev/testing/renderJobEditor';

const lookbook = buildJob({
  title: 'Lookbook',
  workItems: [{ startDate: '2027-02-17', startTime: '09:00', endTime: '12:00' }],
});

async function openNewVisit(options = {}) {
  const editor = await renderJobEditor({ jobs: [lookbook], ...options });
  await editor.fillField('Title', 'Classes');
  await editor.pressControl('Add Visit');
  return editor;
}

test('names holidays and busy days in the date picker', async () => {
  await openNewVisit();

  expect(screen.getByRole('radio', { name: /^Sunday, February 7, .*(Seollal|New Year)/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Wednesday, February 17, 1 item' })).toBeOnTheScreen();
});

test('warns of overlapping times and still saves', async () => {
  const { pressControl, pressInSheet, listStoredJobs } = await openNewVisit();
  await pressInSheet('Time');
  expect(screen.getByText('Overlaps “Lookbook”, 9:00 AM – 12:00 PM')).toBeOnTheScreen();

  await pressInSheet('Add on Feb 17');
  await pressControl('Save');

  expect(listStoredJobs()[0].workItems).toMatchObject([{ typeId: 'visit', startTime: '10:00' }]);
});

describe('a device calendar event', () => {
  function openNewVisitWithEvent() {
    const events = [buildDeviceEvent({ startDate: '2027-02-18', startTime: '09:30', endTime: '10:30' })];
    const deviceCalendar = createFakeDeviceCalendar({ permission: 'granted', events });
    return openNewVisit({ services: { ...createFakeServices(), deviceCalendar } });
  }

  test('makes its day busy', async () => {
    await openNewVisitWithEvent();

    expect(await screen.findByRole('radio', { name: 'Thursday, February 18, 1 item' })).toBeOnTheScreen();
  });

  test('is named in the overlap warning', async () => {
    const { pressInSheet } = await openNewVisitWithEvent();
    await pressInSheet(/^Thursday, February 18/, 'radio');

    await pressInSheet('Time');

    expect(screen.getByText('Overlaps “Dentist”, 9:30 AM – 10:30 AM')).toBeOnTheScreen();
  });
});

test('changes the type of an existing item', async () => {
  const { pressControl, pressInSheet } = await renderJobEditor({ url: '/job/job-1', jobs: [lookbook] });
  await pressControl(/^Deadline, Wed, Feb 17/);
  await pressInSheet('Meeting', 'radio');

  await pressInSheet('Done');

  expect(screen.getByRole('button', { name: /^Meeting, Wed, Feb 17/ })).toBeOnTheScreen();
});

test('refuses an end time before the start', async () => {
  const { pressInSheet, fillField } = await openNewVisit();
  await pressInSheet('Time');
  await pressInSheet('End time, Not set');
  await fillField('End time', '08:00');

  await pressInSheet('Add on Feb 17');

  expect(screen.getByRole('alert', { name: /must be after the start/ })).toBeOnTheScreen();
});

test('adds an item with an end date and a location', async () => {
  const { pressInSheet, fillField } = await openNewVisit();
  await pressInSheet('End date');
  await pressInSheet('Friday, February 19', 'radio');
  await pressInSheet('Location');
  await fillField('Location', 'Aewol ');

  await pressInSheet('Add on Feb 17');

  expect(screen.getByRole('button', { name: 'Visit, Feb 17 – Feb 19 · Aewol' })).toBeOnTheScreen();
});

describe('repeating', () => {
  test('known fault: monthly from January 31 gives February 28, March 31 and April 30', async () => {
    const { pressControl, pressInSheet, listStoredJobs } = await openNewVisit({ now: '2027-01-31T09:00' });
    await pressInSheet('Repeat');
    await pressInSheet('Monthly', 'radio');
    await pressInSheet(/^6 months/, 'radio');
    await pressInSheet('Next');
    await pressInSheet('Whole job', 'radio');
    await pressInSheet('Add 6 dates');

    await pressControl('Save');

    const dates = listStoredJobs()[0].workItems.map((item) => item.startDate);
    expect(dates.slice(0, 4)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test('explains that no weekday is chosen', async () => {
    const { pressInSheet } = await openNewVisit();
    await pressInSheet('Repeat');

    await pressInSheet('Wednesday', 'checkbox');

    expect(screen.getByRole('alert', { name: /No date matches/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });
});

describe('an occurrence', () => {
  const classes = buildJob({
    workItems: ['2027-03-02', '2027-03-09', '2027-03-16'].map((startDate) => ({
      startDate,
      typeId: 'visit',
      seriesId: 'series',
      occurrenceAmount: 100_000,
    })),
    payments: [{ enteredAmount: 300_000, settlement: { seriesId: 'series', workMonth: '2027-03' } }],
  });

  async function openSecondClass() {
    const editor = await renderJobEditor({ url: '/job/job-1', jobs: [classes] });
    await editor.pressControl('Visit, Tue, Mar 9, Repeats');
    return editor;
  }

  test('changes together with the following ones', async () => {
    const { pressControl, pressInSheet, listStoredJobs } = await openSecondClass();
    await pressInSheet('Thursday, March 11', 'radio');
    await pressInSheet('This and following', 'radio');
    await pressInSheet('Done');

    await pressControl('Save');

    expect(listStoredJobs()[0].workItems.map((item) => item.startDate)).toEqual([
      '2027-03-02',
      '2027-03-11',
      '2027-03-18',
    ]);
  });

  test('changes its fee together with the following ones', async () => {
    const { pressInSheet, fillField } = await openSecondClass();
    await pressInSheet('Fee each time, ₩100,000');
    await fillField('Fee each time', '120000');
    await pressInSheet('This and following', 'radio');

    await pressInSheet('Done');

    expect(screen.getByLabelText('Net, ₩340,000')).toBeOnTheScreen();
  });

  test('refuses an empty fee', async () => {
    const { pressInSheet, fillField } = await openSecondClass();
    await pressInSheet('Fee each time, ₩100,000');
    await fillField('Fee each time', '');
    await pressInSheet('Back');

    await pressInSheet('Done');

    expect(screen.getByRole('alert', { name: 'Enter an amount.' })).toBeOnTheScreen();
  });

  test.each([
    ['Only this one', 'Lower it', 2, 200_000],
    ['Only this one', 'Keep the amount', 2, 300_000],
    ['This and following', 'Lower it', 1, 100_000],
  ])('is deleted with "%s" and the answer "%s"', async (scope, answer, itemCount, enteredAmount) => {
    const { pressControl, pressInSheet, pressInDialog, listStoredJobs } = await openSecondClass();
    await pressInSheet(scope, 'radio');
    await pressInSheet('Delete');
    await pressInDialog(answer);

    await pressControl('Save');

    const [job] = listStoredJobs();
    expect(job.workItems).toHaveLength(itemCount);
    expect(job.payments).toMatchObject([{ enteredAmount }]);
  });
});
