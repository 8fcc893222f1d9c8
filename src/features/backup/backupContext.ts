import type { Services } from '../../services/services';
import type { Store } from '../../store/createStore';

export interface BackupContext extends Pick<
  Services,
  'fileStorage' | 'sqlite' | 'deviceCalendar' | 'clock' | 'generateId'
> {
  store: Store;
}
