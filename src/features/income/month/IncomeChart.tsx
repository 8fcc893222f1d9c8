import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createChartOption } from './createChartOption';
import { MONTH_LABEL_HEIGHT, MonthColumn } from './MonthColumn';
import { listMonthBars } from '../../../database/queries/monthIncome';
import { getYearMonth, type YearMonth } from '../../../domain/dates';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/useColors';
import { useTransitionDuration } from '../../../ui/theme/useTransitionDuration';

const PLOT_HEIGHT = 160;
/** From the window's edge to the chart, which extends into its card's padding to widen the touch targets. */
const CHART_INSET = SCREEN_MARGIN + 2;
/** Keeps the highlight of an outer column clear of the card's border. */
const HIGHLIGHT_INSET = 2;

interface IncomeChartProps {
  months: readonly YearMonth[];
  selectedMonth: YearMonth;
  onSelect: (yearMonth: YearMonth) => void;
}

/** Three layers: the selection highlight, the bars that echarts draws, and one native control per bar. */
export function IncomeChart({ months, selectedMonth, onSelect }: IncomeChartProps) {
  const { Chart, haptics } = useServices();
  const { t, formatCompactAmount } = useLocalization();
  const { currentDate } = useStoreState();
  const colors = useColors();
  const transitionDuration = useTransitionDuration();
  const width = useWindowDimensions().width - 2 * CHART_INSET;
  const columnWidth = width / months.length;
  const bars = useQuery(listMonthBars, months, currentDate);
  const option = useMemo(
    () => createChartOption({ bars, selectedMonth, colors, formatTotal: formatCompactAmount }),
    [bars, selectedMonth, colors, formatCompactAmount],
  );

  function selectMonth(yearMonth: YearMonth) {
    haptics.playSelection();
    onSelect(yearMonth);
  }

  return (
    <View style={[styles.chart, { width }]}>
      <Animated.View
        style={[
          styles.highlight,
          {
            width: columnWidth - 2 * HIGHLIGHT_INSET,
            backgroundColor: colors.fill,
            transform: [{ translateX: months.indexOf(selectedMonth) * columnWidth }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      />
      <View aria-hidden>
        <Chart option={option} width={width} height={PLOT_HEIGHT} />
      </View>
      <View
        role="radiogroup"
        aria-label={t('dates.chooseMonth')}
        style={[StyleSheet.absoluteFill, styles.columns]}
      >
        {bars.map((bar) => (
          <MonthColumn
            key={bar.yearMonth}
            bar={bar}
            isSelected={bar.yearMonth === selectedMonth}
            isCurrent={bar.yearMonth === getYearMonth(currentDate)}
            onPress={() => selectMonth(bar.yearMonth)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + MONTH_LABEL_HEIGHT, alignSelf: 'center' },
  highlight: { position: 'absolute', top: 0, bottom: 0, left: HIGHLIGHT_INSET, borderRadius: RADII.field },
  columns: { flexDirection: 'row' },
});
