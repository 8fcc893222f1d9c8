import { formatReminderMessage } from './formatReminderMessage';
import { buildJob, type JobDefinition } from '../../../dev/sampleData/buildJob';
import { SAMPLE_SENDERS } from '../../../dev/sampleData/sampleSender';
import { createPaymentEntry } from '../../domain/paymentEntry';
import { getLocalization } from '../../i18n/localization';

function listMessageLines(definition: JobDefinition): string[] {
  const job = buildJob({ title: '사진 강의', payments: [{ enteredAmount: 1_000_000 }], ...definition });
  const payment = createPaymentEntry(job, job.payments[0]);
  return formatReminderMessage(payment, SAMPLE_SENDERS.ko, '2027-02-17', getLocalization('ko')).split('\n');
}

test.each([
  ['none', 'none', '금액: 1,000,000원'],
  ['none', 'business3Percent', '금액: 967,000원 (3.3% 공제 후)'],
  ['added', 'business3Percent', '금액: 1,067,000원 (부가세 포함, 3.3% 공제 후)'],
])('with VAT %s and withholding %s, the amount reads %s', (vatMode, withholdingRate, expectedLine) => {
  expect(listMessageLines({ vatMode, withholdingRate })).toContain(expectedLine);
});

test('names the month of work that a monthly payment settles', () => {
  const payments = [{ enteredAmount: 400_000, settlement: { seriesId: 'classes', workMonth: '2027-01' } }];

  expect(listMessageLines({ payments })[1]).toBe('‘사진 강의 1월분’ 건의 입금 정보를 안내드립니다.');
});
