import Papa from 'papaparse';

import { createIncomeCsv } from './createIncomeCsv';
import { buildJob, type JobDefinition } from '../../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../../dev/testing/createTestStore';
import { listExportRecords } from '../../../database/queries/yearIncome';
import { getLocalization } from '../../../i18n/localization';

const PAYMENT = {
  enteredAmount: 1_000_000,
  payday: { kind: 'monthEnd', yearMonth: '2027-01' },
  receipts: [{ date: '2027-02-03' }],
};

async function exportJob(jobFields: JobDefinition, { language = 'en', tagName = 'Design' } = {}) {
  const tags = [{ id: 'tag-1', name: tagName, color: 'sky' }];
  const job = buildJob({
    tagId: 'tag-1',
    vatMode: 'added',
    withholdingRate: 'business3Percent',
    payments: [PAYMENT],
    ...jobFields,
  });
  const { store } = await createTestStore({ tags, jobs: [job] });
  return createIncomeCsv(store.runQuery(listExportRecords, 2027), tags, getLocalization(language));
}

function parseRows(csv: string) {
  return Papa.parse(csv, { header: true }).data;
}

test('writes the dates, the client and every tax amount of a receipt', async () => {
  const csv = await exportJob({ clientName: 'Oreum Coffee', workItems: [{ startDate: '2026-12-18' }] });

  expect(csv.slice(1).split('\r\n')).toEqual([
    'Work date,Payday,Date received,Client,Job,Tag,Withholding rate,Before tax,VAT,Income tax,Local tax,Net',
    '2026-12-18,2027-01-31,2027-02-03,Oreum Coffee,Logo redesign,Design,3.3%,1000000,100000,30000,3000,1067000',
  ]);
});

test('known fault: Korean text follows a UTF-8 byte order mark, for Excel', async () => {
  const csv = await exportJob({ title: '본식 촬영' }, { language: 'ko' });

  expect([...Buffer.from(csv).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseRows(csv)).toMatchObject([{ 작업: '본식 촬영', 실수령액: '1067000' }]);
});

test.each(['=1+1', '+82 10', '-cut', '@home', '=1+1\nsecond line'])(
  'known fault: %j stays text',
  async (text) => {
    const csv = await exportJob({ title: text, clientName: text }, { tagName: text });

    expect(parseRows(csv)).toMatchObject([{ Job: `'${text}`, Client: `'${text}`, Tag: `'${text}` }]);
  },
);

test('known fault: the negative amounts of a refund stay numbers', async () => {
  const receipts = [{ date: '2026-12-30' }, { date: '2027-01-04', amount: -533_500 }];

  expect(await exportJob({ payments: [{ ...PAYMENT, receipts }] })).toMatch(
    /,-500000,-50000,-15000,-1500,-533500$/,
  );
});

test('keeps commas and quotation marks inside their field', async () => {
  const csv = await exportJob({ title: 'Logo, "final"' });

  expect(parseRows(csv)).toMatchObject([{ Job: 'Logo, "final"', Net: '1067000' }]);
});
