import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';

import { BackupStatusCard } from './BackupStatusCard';
import { ClearDataRow } from './ClearDataRow';
import { ImportReviewPanel } from './ImportReviewPanel';
import { TaskFailure } from './TaskFailure';
import { TaskProgress } from './TaskProgress';
import { UndoImportRow } from './UndoImportRow';
import { useBackupExport } from './useBackupExport';
import { useBackupImport } from './useBackupImport';
import { useBackupTask } from './useBackupTask';
import { findUndoSnapshot } from '../../database/queries/backups';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { StackScreen } from '../../ui/screen/StackScreen';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';

export function BackupScreen() {
  const { t } = useLocalization();
  const { task, runTask, dismissFailure } = useBackupTask();
  const shareBackup = useBackupExport(runTask);
  const { stagedImport, pickBackup, confirmImport, cancelImport } = useBackupImport(runTask);
  const undoSnapshot = useQuery(findUndoSnapshot);
  const isRunning = task?.status === 'running';

  const footer = isRunning ? (
    <TaskProgress task={task} />
  ) : (
    <>
      {task && <TaskFailure task={task} onDismiss={dismissFailure} />}
      <Button label={t('backup.export.action')} icon={Share} onPress={shareBackup} />
    </>
  );

  return (
    <>
      <StackScreen title={t('backup.title')} footer={footer}>
        <BackupStatusCard />
        <Section title={t('backup.import.section')}>
          <ListCard>
            <ListRow
              title={t('backup.import.action')}
              subtitle={t('backup.import.hint')}
              leading={<Avatar content={Download} tone="sky" />}
              isDisabled={isRunning}
              onPress={pickBackup}
            />
            {undoSnapshot && (
              <UndoImportRow snapshot={undoSnapshot} isDisabled={isRunning} runTask={runTask} />
            )}
          </ListCard>
        </Section>
        <Section title={t('backup.clear.section')}>
          <ListCard>
            <ClearDataRow isDisabled={isRunning} runTask={runTask} />
          </ListCard>
        </Section>
      </StackScreen>
      <Sheet onClose={cancelImport}>
        {stagedImport && (
          <ImportReviewPanel stagedImport={stagedImport} onConfirm={confirmImport} onCancel={cancelImport} />
        )}
      </Sheet>
    </>
  );
}
