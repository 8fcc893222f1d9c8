import { createEntryText } from './entryText';
import { buildCalendarSources } from '../../../../dev/sampleData/buildCalendarSources';
import type { PaymentDefinition } from '../../../../dev/sampleData/buildJob';
import { listCalendarEntries } from '../../../domain/calendarEntries';
import type { Language } from '../../../domain/language';
import { getLocalization } from '../../../i18n/localization';

function formatPaymentChip(payment: PaymentDefinition, width: number, language: Language) {
  const sources = buildCalendarSources({ payments: [payment] });
  const [entry] = listCalendarEntries(sources);
  return createEntryText(getLocalization(language), sources.currentDate).formatChip(entry, width);
}

test.each([
  [385, 'Early Feb · Logo redesign ₩773,600 · 7 days late'],
  [275, 'Early Feb · Logo redesign ₩773,600'],
  [165, 'Early Feb · ₩773,600'],
  [110, '₩773,600'],
  [55, '₩774K'],
])('an overdue banner %i points wide reads "%s"', (width, expectedText) => {
  const payday = { kind: 'monthStart', yearMonth: '2027-02' } as const;

  expect(formatPaymentChip({ enteredAmount: 773_600, payday }, width, 'en')).toBe(expectedText);
});

test.each([
  [3_100_000, '₩310만'],
  [12_340_000, '1234만'],
])('a Korean chip for %i won reads "%s"', (enteredAmount, expectedText) => {
  const payday = { kind: 'exact', date: '2027-02-25' } as const;

  expect(formatPaymentChip({ enteredAmount, payday }, 55, 'ko')).toBe(expectedText);
});
