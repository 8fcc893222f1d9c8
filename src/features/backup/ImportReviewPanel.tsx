import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { DateTime } from 'luxon';

import { RecordCountTable } from './RecordCountTable';
import type { StagedImport } from './stageImport';
import { findUndoSnapshot, getRecordCounts } from '../../database/queries/backups';
import { getClockTime, getLocalDate } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useQuery } from '../../store/useQuery';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

interface ImportReviewPanelProps {
  stagedImport: StagedImport;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportReviewPanel({ stagedImport, onConfirm, onCancel }: ImportReviewPanelProps) {
  const { clock } = useServices();
  const { t, formatDateWithYear, formatTime } = useLocalization();
  const currentCounts = useQuery(getRecordCounts);
  const undoSnapshot = useQuery(findUndoSnapshot);
  const createdAt = DateTime.fromMillis(stagedImport.createdAt, { zone: clock.getNow().zone });

  return (
    <SheetPanel
      title={t('backup.import.reviewTitle')}
      subtitle={t('backup.import.createdAt', {
        date: formatDateWithYear(getLocalDate(createdAt)),
        time: formatTime(getClockTime(createdAt)),
      })}
      footer={
        <>
          <Button label={t('backup.import.confirm')} onPress={onConfirm} />
          <Button label={t('common.cancel')} variant="plain" size="small" onPress={onCancel} />
        </>
      }
    >
      {undoSnapshot && (
        <Notice icon={TriangleAlert} tone="expected" message={t('backup.import.secondUndoNotice')} />
      )}
      <RecordCountTable currentCounts={currentCounts} importedCounts={stagedImport.recordCounts} />
      <Notice icon={Info} tone="neutral" message={t('backup.import.undoNotice')} />
    </SheetPanel>
  );
}
