import Papa from 'papaparse';

import type { ExportRecord } from '../../../database/queries/yearIncome';
import type { Tag } from '../../../domain/tag';
import type { Localization } from '../../../i18n/localization';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. Papa prefixes it with an apostrophe, and leaves numbers unchanged. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns one row per receipt or refund. A fuzzy payday is written as its estimate date. */
export function createIncomeCsv(
  records: readonly ExportRecord[],
  tags: readonly Tag[],
  { t }: Localization,
): string {
  const tagNamesById = new Map<string | null, string>(tags.map(({ id, name }) => [id, name]));
  const columns: [header: string, getValue: (record: ExportRecord) => string | number | null | undefined][] =
    [
      [t('income.csv.workDate'), (record) => record.workDate],
      [t('income.csv.payday'), ({ payment }) => payment.estimateDate],
      [t('income.csv.receivedDate'), (record) => record.date],
      [t('income.csv.client'), ({ payment }) => payment.job.client],
      [t('income.csv.job'), ({ payment }) => payment.job.title],
      [t('income.csv.tag'), ({ payment }) => tagNamesById.get(payment.job.tagId)],
      [
        t('income.csv.withholdingRate'),
        ({ payment }) => t(`common.withholdingRates.${payment.withholdingRate}`),
      ],
      [t('common.money.grossAmount'), (record) => record.grossAmount],
      [t('common.money.vatAmount'), (record) => record.vatAmount],
      [t('common.money.incomeTax'), (record) => record.incomeTax],
      [t('common.money.localTax'), (record) => record.localTax],
      [t('common.money.netAmount'), (record) => record.netAmount],
    ];
  const table = {
    fields: columns.map(([header]) => header),
    data: records.map((record) => columns.map(([, getValue]) => getValue(record))),
  };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
