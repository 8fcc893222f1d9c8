import { createHtml, type Html } from './html';
import { INVOICE_CSS } from './invoiceStyles';
import type { DateRange } from '../../../domain/dates';
import type { Invoice, InvoiceLine } from '../../../domain/invoice';
import { getAccountHolder } from '../../../domain/invoiceSender';
import { formatKoreanAmountWords } from '../../../domain/koreanAmountWords';
import { joinDetails } from '../../../i18n/joinDetails';
import type { Localization } from '../../../i18n/localization';
import { PAGE_WIDTH_PX } from '../../../services/documents';

/** Returns a self-contained document, which both the preview and the PDF show. */
export function renderInvoiceHtml(invoice: Invoice, localization: Localization): string {
  const sections = [renderHeader, renderParties, renderSummary, renderLines, renderFooter];
  return createHtml`<!doctype html>
    <html lang="${localization.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${String(PAGE_WIDTH_PX)}">
        <meta name="format-detection" content="telephone=no">
        <title>${localization.t('invoices.title')} ${invoice.number}</title>
        <style>${{ markup: INVOICE_CSS }}</style>
      </head>
      <body>${sections.map((renderSection) => renderSection(invoice, localization))}</body>
    </html>`.markup;
}

function renderHeader({ number, issueDate }: Invoice, { t, formatDateWithYear }: Localization): Html {
  return createHtml`
    <header>
      <h1>${t('invoices.title')}</h1>
      <dl>
        ${renderDefinition(t('invoices.document.number'), number)}
        ${renderDefinition(t('invoices.document.issueDate'), formatDateWithYear(issueDate))}
      </dl>
    </header>`;
}

function renderParties({ recipientName, sender }: Invoice, { t }: Localization): Html {
  const businessNumber =
    sender.businessNumber && t('invoices.document.businessNumber', { number: sender.businessNumber });
  return createHtml`
    <div class="parties">
      <section>
        <h2>${t('invoices.recipient')}</h2>
        <p class="name">${recipientName && t('invoices.document.recipientName', { name: recipientName })}</p>
      </section>
      <section>
        <h2>${t('invoices.document.sender')}</h2>
        <p class="name">${sender.name}</p>
        <p class="detail">${businessNumber}</p>
        <p class="detail">${sender.contact}</p>
      </section>
    </div>`;
}

function renderSummary(
  { dueAmount, dueDate }: Invoice,
  { t, formatAmount, formatDateWithYear }: Localization,
): Html {
  const dueDateText =
    dueDate !== null && t('invoices.document.dueDate', { date: formatDateWithYear(dueDate) });
  return createHtml`
    <section class="summary">
      <h2>${t('invoices.document.dueAmount')}</h2>
      <strong>${formatAmount(dueAmount)}</strong>
      <div>
        <p lang="ko">${formatKoreanAmountWords(dueAmount)}</p>
        <p class="detail">${dueDateText}</p>
      </div>
    </section>`;
}

function renderLines({ lines }: Invoice, localization: Localization): Html {
  const { t } = localization;
  return createHtml`
    <table>
      <thead>
        <tr>
          <th>${t('invoices.document.description')}</th>
          <th>${t('invoices.document.payday')}</th>
          <th class="amount">${t('invoices.document.grossAmount')}</th>
          <th class="amount">${t('common.money.vatAmount')}</th>
        </tr>
      </thead>
      <tbody>${lines.map((line) => renderLine(line, localization))}</tbody>
    </table>`;
}

function renderLine({ payment, workRange, instalment }: InvoiceLine, localization: Localization): Html {
  const { t, formatNumber, formatDateWithYear } = localization;
  const details = joinDetails(
    workRange && formatWorkRange(workRange, localization),
    instalment && t('invoices.document.instalment', { number: instalment.number, total: instalment.count }),
  );
  return createHtml`
    <tr>
      <td><b>${payment.job.title}</b><p class="detail">${details}</p></td>
      <td>${payment.estimateDate ? formatDateWithYear(payment.estimateDate) : '–'}</td>
      <td class="amount">${formatNumber(payment.grossAmount)}</td>
      <td class="amount">${formatNumber(payment.vatAmount)}</td>
    </tr>`;
}

function renderFooter(invoice: Invoice, localization: Localization): Html {
  const { t } = localization;
  const { sender } = invoice;
  return createHtml`
    <footer>
      ${renderTotals(invoice, localization)}
      <section class="account">
        <h2>${t('invoices.document.account')}</h2>
        <p class="name">${sender.bankName} ${sender.accountNumber}</p>
        <p class="detail">${t('invoices.document.accountHolder', { name: getAccountHolder(sender) })}</p>
      </section>
      <p>${t('invoices.document.closing')}</p>
      <p class="detail">${t('invoices.document.disclaimer')}</p>
    </footer>`;
}

function renderTotals(invoice: Invoice, { t, formatAmount }: Localization): Html {
  const deductions = (['incomeTax', 'localTax', 'paidAmount'] as const)
    .filter((key) => invoice[key] > 0)
    .map((key) => renderDefinition(t(`invoices.document.${key}`), formatAmount(-invoice[key])));
  return createHtml`
    <dl class="totals">
      ${renderDefinition(t('invoices.document.subtotal'), formatAmount(invoice.grossAmount))}
      ${renderDefinition(t('common.money.vatAmount'), formatAmount(invoice.vatAmount))}
      ${deductions}
      ${renderDefinition(t('invoices.document.dueAmount'), formatAmount(invoice.dueAmount))}
    </dl>`;
}

function renderDefinition(term: string, value: string): Html {
  return createHtml`<div><dt>${term}</dt><dd>${value}</dd></div>`;
}

function formatWorkRange({ startDate, endDate }: DateRange, { formatDateWithYear }: Localization): string {
  if (startDate === endDate) return formatDateWithYear(startDate);
  return `${formatDateWithYear(startDate)} – ${formatDateWithYear(endDate)}`;
}
