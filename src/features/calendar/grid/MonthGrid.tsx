import { memo } from 'react';
import { View } from 'react-native';

import { createEntryText } from './entryText';
import { layOutMonth, type GridSize } from './monthLayout';
import { WeekChips } from './WeekChips';
import { WeekRow } from './WeekRow';
import type { IsoDate } from '../../../domain/dates';
import type { MonthModel } from '../../../domain/monthModel';
import { useLocalization } from '../../../i18n/useLocalization';

interface MonthGridProps {
  model: MonthModel;
  size: GridSize;
  onSelectDate: (date: IsoDate) => void;
}

/** Draws one month. It reads no store and no service, and measures nothing. */
export const MonthGrid = memo(function MonthGrid({ model, size, onSelectDate }: MonthGridProps) {
  const localization = useLocalization();
  const entryText = createEntryText(localization, model.currentDate);

  return (
    <View testID="month-grid" style={{ width: size.width, height: size.height }}>
      {layOutMonth(model, size, localization.language).map((week, weekIndex) => (
        <WeekRow
          key={weekIndex}
          model={model}
          week={week}
          fontScale={size.fontScale}
          entryText={entryText}
          onSelectDate={onSelectDate}
        >
          <WeekChips week={week} fontScale={size.fontScale} entryText={entryText} />
        </WeekRow>
      ))}
    </View>
  );
});
