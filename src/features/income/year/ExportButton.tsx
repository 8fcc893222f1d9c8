import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { createIncomeCsv } from './createIncomeCsv';
import { listExportRecords } from '../../../database/queries/yearIncome';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useStore } from '../../../store/useStore';
import { Button } from '../../../ui/Button';
import { showToast } from '../../../ui/toast/showToast';

/** Opens the share sheet with the receipts of `year` as a CSV file. */
export function ExportButton({ year }: { year: number }) {
  const localization = useLocalization();
  const { t } = localization;
  const { fileStorage, sharing } = useServices();
  const store = useStore();
  const [isExporting, setIsExporting] = useState(false);

  async function exportYear() {
    setIsExporting(true);
    try {
      const csv = createIncomeCsv(store.runQuery(listExportRecords, year), store.state.tags, localization);
      const uri = await fileStorage.writeTemporaryFile(t('income.csv.fileName', { year }), csv);
      await sharing.shareFile({ uri, mimeType: 'text/csv' });
    } catch {
      showToast({ message: t('income.csv.failed'), tone: 'error' });
    }
    setIsExporting(false);
  }

  return (
    <Button
      label={t('income.csv.export')}
      icon={Share}
      variant="secondary"
      isLoading={isExporting}
      onPress={exportYear}
    />
  );
}
