import { screen } from '@testing-library/react-native';
import { uniq } from 'es-toolkit';

import { renderLayout } from '../../../dev/fakes/widgetRuntime';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestSnapshot, parseSeoulTime } from '../../../dev/testing/createTestSnapshot';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';
import { listUrls } from '../../../dev/widgetGallery/viewTree';
import { createRenderRequest, listWidgetVariants } from '../../../dev/widgetGallery/widgetHost';

const JOB = buildJob({
  title: 'Studio shoot',
  workItems: [{ startDate: '2027-02-17' }],
  payments: [{ enteredAmount: 500_000, payday: { kind: 'midMonth', yearMonth: '2027-01' } }],
});

test('the widgets link only to the routes that this file opens', async () => {
  const snapshot = await createTestSnapshot({ jobs: [JOB] });
  const variants = [...listWidgetVariants('ios'), ...listWidgetVariants('android')];

  const urls = variants.flatMap((variant) =>
    listUrls(renderLayout(createRenderRequest(variant, snapshot, parseSeoulTime('2027-02-17T09:41')))),
  );

  expect(uniq(urls.map((url) => url.replace(/2027-02-\d\d/, 'DATE'))).sort()).toEqual([
    'paydaycat:///?date=DATE',
    'paydaycat:///?month=2027-02',
    'paydaycat:///income?month=2027-02',
    'paydaycat:///income?month=2027-03',
    'paydaycat:///job/job-1',
    'paydaycat:///jobs?filter=unpaid',
    'paydaycat:///room',
  ]);
});

describe('from a cold start', () => {
  test('a day link opens that day', async () => {
    await renderApp({ url: 'paydaycat:///?date=2027-02-18' });

    expect((await findSheet()).getByRole('heading', { name: /February 18/ })).toBeOnTheScreen();
  });

  test.each([
    ['paydaycat:///', 'February 2027'],
    ['paydaycat:///?month=2027-03', 'March 2027'],
  ])('%s opens the calendar at %s', async (url, name) => {
    await renderApp({ url });

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  test('an income link selects its month', async () => {
    await renderApp({ url: 'paydaycat:///income?month=2027-03', jobs: [JOB] });

    expect(await screen.findByRole('radio', { name: /^March/ })).toBeChecked();
  });

  test('the overdue link lists only unpaid jobs', async () => {
    await renderApp({
      url: 'paydaycat:///jobs?filter=unpaid',
      jobs: [JOB, buildJob({ id: 'job-2', title: 'Free shoot' })],
    });

    expect(await screen.findByText(/ shoot$/)).toHaveTextContent('Studio shoot');
  });

  test.each([
    ['paydaycat:///room', 'Cat room'],
    ['paydaycat:///job/job-1', 'Edit job'],
    ['paydaycat:///job/deleted-job', 'This job is gone'],
  ])('%s shows "%s", and Back goes to the calendar', async (url, text) => {
    const { user } = await renderApp({ url, jobs: [JOB] });
    expect(await screen.findByText(text)).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: /^(Back|Close)$/ }));

    expect(await screen.findByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });
});
