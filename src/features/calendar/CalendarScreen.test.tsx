import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildJob } from '../../../dev/sampleData/buildJob';
import { getDay, queryChips } from '../../../dev/testing/calendarQueries';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';
import type { PaydayTiming } from '../../domain/payday';

const RED = '#c42b27';

function buildUnpaidJob(payday: PaydayTiming, id = 'job-1') {
  return buildJob({ id, payments: [{ enteredAmount: 500_000, payday }] });
}

test('acceptance check 1: a fresh install shows the empty prompt and 5 jelly', async () => {
  await renderApp();

  expect(screen.getByText('No jobs yet – add your first job')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Cat room, 5 jelly/ })).toBeOnTheScreen();
});

test('acceptance check 3: an end-of-month payday shows a banner from March 21 to 31, 2025', async () => {
  await renderApp({
    now: '2025-03-03T09:00',
    jobs: [buildUnpaidJob({ kind: 'monthEnd', yearMonth: '2025-03' })],
  });

  expect(queryChips('End of Mar · Logo redesign ₩500,000')[0]).toHaveStyle({ borderStyle: 'dashed' });
  expect(screen.getAllByLabelText(/End of Mar/)).toHaveLength(11);
  expect(getDay('March 21')).toHaveAccessibleName('Friday, March 21, End of Mar · Logo redesign ₩500,000');
});

test('acceptance check 12: May 5, 2025 is red and named', async () => {
  await renderApp({ url: '/?month=2025-05' });

  expect(within(getDay('May 5')).getByText('5')).toHaveStyle({ color: RED });
  expect(queryChips("Children's Day")[0]).toHaveStyle({ color: RED });
  expect(getDay('May 5')).toHaveAccessibleName("Monday, May 5, 2025, Children's Day, Buddha's Birthday");
});

test('known fault: across midnight of January 20 the payment is overdue, today moves and 5 jelly is paid once', async () => {
  const { services } = await renderApp({
    now: '2027-01-20T23:59',
    jobs: [buildUnpaidJob({ kind: 'midMonth', yearMonth: '2027-01' })],
  });
  expect(screen.queryByText('Of which overdue')).toBeNull();

  services.clock.setNow('2027-01-21T00:00');
  await act(() => jest.advanceTimersByTime(60_000));
  await act(() => services.system.emitForeground());

  expect(screen.getByLabelText('Of which overdue, ₩500,000')).toBeOnTheScreen();
  expect(screen.getByLabelText(/, Today/)).toHaveAccessibleName('Thursday, January 21, Today');
  expect(screen.getByLabelText(/^Cat room, 10 jelly/)).toBeOnTheScreen();
});

describe('the grid', () => {
  test('colours a chip by the tag of its job', async () => {
    await renderApp({
      tags: [{ id: 'studio', name: 'Studio', color: 'rose' }],
      jobs: [buildJob({ tagId: 'studio', workItems: [{ startDate: '2027-02-18' }] })],
    });

    expect(queryChips('Logo redesign')[0]).toHaveStyle({ backgroundColor: '#fddfe7' });
  });

  test('shows the count and total of payments that share a span', async () => {
    const payday = { kind: 'monthEnd', yearMonth: '2027-02' } as const;
    await renderApp({ jobs: [buildUnpaidJob(payday), buildUnpaidJob(payday, 'job-2')] });

    expect(queryChips('End of Feb · 2 payments ₩1,000,000')).toHaveLength(1);
  });

  test('shows an exact payday and a receipt as amounts', async () => {
    const payday = { kind: 'exact', date: '2027-02-25' } as const;
    const receipts = [{ date: '2027-02-12', amount: 2_300_000 }];
    await renderApp({ jobs: [buildJob({ payments: [{ enteredAmount: 2_784_000, payday, receipts }] })] });

    expect(queryChips(/^(₩484K|2\.3M)$/)).toHaveLength(2);
  });

  test('starts on Monday when the setting says so', async () => {
    await renderApp({ settings: { firstWeekday: 'monday' } });

    expect(screen.getAllByLabelText(/^\w+day, /)[0]).toHaveAccessibleName('Monday, February 1');
  });

  test('highlights only the day under the finger', async () => {
    await renderApp();

    getDay('February 18').props.onStartShouldSetResponder();
    await fireEvent(getDay('February 18').parent, 'pressIn');

    expect(getDay('February 18')).toHaveStyle({ backgroundColor: '#ebe6dd' });
    expect(getDay('February 19')).not.toHaveStyle({ backgroundColor: '#ebe6dd' });
  });

  test('opens a day that a screen reader activates', async () => {
    await renderApp();

    // `fireEvent` treats a view that lets touches bubble as disabled.
    await act(() => getDay('February 18').props.onAccessibilityAction());

    expect((await findSheet()).getByRole('heading', { name: 'Thursday, February 18' })).toBeOnTheScreen();
  });
});

test('"Overdue from earlier" opens the Unpaid list', async () => {
  const { user } = await renderApp({ jobs: [buildUnpaidJob({ kind: 'midMonth', yearMonth: '2027-01' })] });

  await user.press(screen.getByLabelText('Overdue from earlier, ₩500,000'));

  expect(await screen.findByRole('radio', { name: /^Unpaid/ })).toBeChecked();
});

describe('changing month', () => {
  test.each([
    [-400, 'March 2027'],
    [400, 'January 2027'],
    [-40, 'February 2027'],
  ])('a slow swipe of %i points shows %s', async (translationX, expectedTitle) => {
    await renderApp();

    await act(() => {
      const events = [{ state: State.ACTIVE }, { state: State.END, translationX, velocityX: 0 }];
      fireGestureHandler(getByGestureTestId('month-swipe'), events);
      jest.advanceTimersByTime(1000);
    });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('a screen reader steps the month with an action on its title', async () => {
    await renderApp();

    await fireEvent(screen.getByLabelText('February 2027'), 'accessibilityAction', {
      nativeEvent: { actionName: 'previousMonth' },
    });

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  test('the month picker jumps to another year', async () => {
    const { user } = await renderApp();

    await user.press(screen.getByLabelText('February 2027'));
    await user.press(screen.getByLabelText('Next year'));
    await user.press(screen.getByRole('radio', { name: 'October 2028' }));

    expect(getDay('October 9')).toHaveAccessibleName('Monday, October 9, 2028, Hangul Day');
  });

  test('Today returns to the current month', async () => {
    const { user } = await renderApp({ url: '/?month=2025-05' });

    await user.press(screen.getByLabelText('Go to today'));

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });

  test('the same link works a second time', async () => {
    const { user } = await renderApp({ url: '/?month=2025-05' });
    await user.press(screen.getByLabelText('Go to today'));

    await act(() => router.navigate('/?month=2025-05'));

    expect(screen.getByRole('heading', { name: 'May 2025' })).toBeOnTheScreen();
  });

  test('a link with invalid parameters shows the current month', async () => {
    await renderApp({ url: '/?date=2027-02-30&month=2027-13' });

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });
});
