import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { formatShortYearMonth } from './formatShortYearMonth';
import { IncomeChart } from './IncomeChart';
import { addMonths, getYearMonth, type YearMonth } from '../../../domain/dates';
import { CHART_MONTH_COUNT, listChartMonths } from '../../../domain/income/chartMonths';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Icon } from '../../../ui/Icon';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

const MIN_SWIPE_DISTANCE = 40;

interface ChartPagerProps {
  selectedMonth: YearMonth;
  onSelect: (yearMonth: YearMonth) => void;
  onOpenMonthPicker: () => void;
}

/** The chart page that contains `selectedMonth`. The arrows and a swipe move the selection by one page. */
export function ChartPager({ selectedMonth, onSelect, onOpenMonthPicker }: ChartPagerProps) {
  const localization = useLocalization();
  const { t } = localization;
  const months = listChartMonths(selectedMonth, getYearMonth(useStoreState().currentDate));
  const monthNames = months.map((yearMonth) => formatShortYearMonth(yearMonth, localization));
  const rangeText = `${monthNames[0]} – ${monthNames.at(-1)}`;

  function changePage(step: number) {
    onSelect(addMonths(selectedMonth, step * CHART_MONTH_COUNT));
  }

  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-16, 16],
    failOffsetY: [-12, 12],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) changePage(-Math.sign(translationX));
    },
  });

  return (
    <View>
      <Stepper
        previousLabel={t('income.month.earlierMonths')}
        nextLabel={t('income.month.laterMonths')}
        onStep={changePage}
      >
        <Touchable
          label={`${t('dates.chooseMonth')}, ${rangeText}`}
          style={styles.rangeButton}
          onPress={onOpenMonthPicker}
        >
          <Text variant="caption" weight="semibold" align="center" style={styles.rangeText}>
            {rangeText}
          </Text>
          <Icon icon={ChevronDown} size={14} color="secondary" />
        </Touchable>
      </Stepper>
      <GestureDetector gesture={swipeGesture}>
        <IncomeChart months={months} selectedMonth={selectedMonth} onSelect={onSelect} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  rangeButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  rangeText: { flexShrink: 1 },
});
