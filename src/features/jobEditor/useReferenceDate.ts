import { useLocalSearchParams } from 'expo-router';

import { isIsoDate, type IsoDate } from '../../domain/dates';
import { useStoreState } from '../../store/useStore';

/** Returns the calendar date that the editor was opened from (`?date=` or `?addItemOn=`), else the current date. */
export function useReferenceDate(): IsoDate {
  const { currentDate } = useStoreState();
  const { date, addItemOn } = useLocalSearchParams();
  return [date, addItemOn].find(isIsoDate) ?? currentDate;
}
