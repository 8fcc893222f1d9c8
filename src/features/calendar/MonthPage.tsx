import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { getGridFontScale } from './grid/gridMetrics';
import { MonthGrid } from './grid/MonthGrid';
import type { GridSize } from './grid/monthLayout';
import { getCalendarRecords } from '../../database/queries/calendarRecords';
import { getMonthGridRange, type IsoDate, type YearMonth } from '../../domain/dates';
import type { DeviceEvent } from '../../domain/deviceEvent';
import { buildMonthModel } from '../../domain/monthModel';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';

interface MonthPageProps extends Omit<GridSize, 'fontScale'> {
  yearMonth: YearMonth;
  deviceEvents: DeviceEvent[];
  onSelectDate: (date: IsoDate) => void;
}

export function MonthPage({
  yearMonth,
  deviceEvents,
  width,
  height,
  coveredWidth,
  coveredHeight,
  onSelectDate,
}: MonthPageProps) {
  const { currentDate, settings } = useStoreState();
  const { firstWeekday } = settings;
  const records = useQuery(getCalendarRecords, getMonthGridRange(yearMonth, firstWeekday));
  const model = useMemo(
    () => buildMonthModel(yearMonth, firstWeekday, { ...records, deviceEvents, currentDate }),
    [yearMonth, firstWeekday, records, deviceEvents, currentDate],
  );

  const fontScale = getGridFontScale(useWindowDimensions().fontScale, width);
  const size = useMemo(
    () => ({ width, height, coveredWidth, coveredHeight, fontScale }),
    [width, height, coveredWidth, coveredHeight, fontScale],
  );

  return <MonthGrid model={model} size={size} onSelectDate={onSelectDate} />;
}
