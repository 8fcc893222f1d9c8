import { getBackupTimestamps } from '../../database/queries/backups';
import { getBackupStatus, type BackupStatus } from '../../domain/backupStatus';
import { useServices } from '../../services/services';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';

export function useBackupStatus(): BackupStatus {
  const { clock } = useServices();
  const { currentDate } = useStoreState();
  return getBackupStatus(useQuery(getBackupTimestamps), currentDate, clock.getNow().zone);
}
