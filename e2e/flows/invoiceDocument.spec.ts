import { range } from 'es-toolkit';

import { buildJob } from '../../dev/sampleData/buildJob';
import { SAMPLE_SENDERS } from '../../dev/sampleData/sampleSender';
import { createInvoice, createInvoiceLine } from '../../src/domain/invoice';
import { getPaymentBalance } from '../../src/domain/payment';
import { renderInvoiceHtml } from '../../src/features/invoices/document/renderInvoiceHtml';
import { getLocalization } from '../../src/i18n/localization';
import { expect, test } from '../support/test';

function buildLine(title, index) {
  const job = buildJob({
    title,
    vatMode: 'added',
    withholdingRate: 'business3Percent',
    workItems: [{ startDate: '2027-02-03', endDate: '2027-02-12' }],
    payments: [
      {
        enteredAmount: 1_000_000,
        payday: { kind: 'monthEnd', yearMonth: '2027-03' },
        receipts: index === 0 ? [{ date: '2027-02-03', amount: 300_000 }] : [],
      },
    ],
  });
  const [payment] = job.payments;
  return createInvoiceLine(job, { ...payment, ...getPaymentBalance(payment, job.status), job });
}

async function showInvoice(page, language, titles) {
  const invoice = createInvoice({
    number: '20270217-01',
    issueDate: '2027-02-17',
    sender: SAMPLE_SENDERS[language],
    recipientName: language === 'ko' ? '주식회사 오름커피' : 'Oreum Coffee',
    lines: titles.map(buildLine),
  });
  await page.setContent(renderInvoiceHtml(invoice, getLocalization(language)));
}

const DOCUMENTS = [
  { name: 'korean', language: 'ko', titles: ['브랜드 로고 리뉴얼', '메뉴판 디자인'], expectedPageCount: 1 },
  { name: 'english', language: 'en', titles: ['Logo redesign', 'Menu board'], expectedPageCount: 1 },
  {
    name: '40-line',
    language: 'ko',
    titles: range(1, 41).map((number) => `제품 촬영 ${number}`),
    expectedPageCount: 4,
  },
];

for (const { name, language, titles, expectedPageCount } of DOCUMENTS) {
  test(`prints the ${name} invoice on ${expectedPageCount} A4 pages`, async ({ page }) => {
    await showInvoice(page, language, titles);

    const pdf = await page.pdf({ path: `screenshots/invoices/${name}.pdf`, preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(expectedPageCount);
  });
}

test('prints a title that contains a script element as text', async ({ page }) => {
  const title = '<script>document.body.remove()</script>';

  await showInvoice(page, 'en', [title]);

  await expect(page.getByRole('cell').first()).toContainText(title);
});
