import type { YearMonth } from '../../../domain/dates';
import type { MonthBar } from '../../../domain/income/chartMonths';
import type { ChartOption } from '../../../services/chart';
import type { Colors } from '../../../ui/theme/colors';
import { FONT_FAMILY, TYPOGRAPHY } from '../../../ui/theme/tokens';

const BAR_WIDTH = 24;
const BAR_RADIUS = 7;
/** The space above the tallest bar, for its total. */
const LABEL_HEIGHT = 26;
/** An empty month shows a stub of this height, and no amount is drawn shorter. */
const MIN_BAR_HEIGHT = 3;

interface ChartOptionInput {
  bars: readonly MonthBar[];
  selectedMonth: YearMonth;
  colors: Colors;
  formatTotal: (amount: number) => string;
}

/** The plot fills the chart's width, so that each bar is centred in an equal column. */
export function createChartOption({
  bars,
  selectedMonth,
  colors,
  formatTotal,
}: ChartOptionInput): ChartOption {
  const stacks = bars.map(getStack);
  const seriesOptions = {
    type: 'bar',
    stack: 'income',
    barWidth: BAR_WIDTH,
    barMinHeight: MIN_BAR_HEIGHT,
    silent: true,
  } as const;

  function createLabel({ yearMonth, totalAmount }: Stack) {
    const isSelected = yearMonth === selectedMonth;
    return {
      show: totalAmount !== 0,
      formatter: formatTotal(totalAmount),
      position: 'top',
      color: isSelected ? colors.text : colors.secondaryText,
      fontFamily: FONT_FAMILY,
      fontSize: TYPOGRAPHY.chip.fontSize,
      fontWeight: isSelected ? 'bold' : 'normal',
    } as const;
  }

  function createSegment(stack: Stack, value: number, { isTop = true, isBottom = true } = {}) {
    const [topRadius, bottomRadius] = [isTop ? BAR_RADIUS : 0, isBottom ? BAR_RADIUS : 0];
    return {
      value,
      itemStyle: { borderRadius: [topRadius, topRadius, bottomRadius, bottomRadius] },
      label: isTop ? createLabel(stack) : undefined,
    };
  }

  return {
    // On a phone, echarts would animate on the JavaScript thread.
    animation: false,
    grid: { top: LABEL_HEIGHT, right: 0, bottom: 0, left: 0, outerBoundsMode: 'none' },
    xAxis: { type: 'category', show: false, data: stacks.map((stack) => stack.yearMonth) },
    yAxis: {
      type: 'value',
      show: false,
      min: 0,
      max: Math.max(1, ...stacks.map((stack) => stack.totalAmount)),
    },
    series: [
      {
        ...seriesOptions,
        id: 'received',
        color: colors.receivedBar,
        data: stacks.map((stack) =>
          stack.receivedAmount > 0
            ? createSegment(stack, stack.receivedAmount, { isTop: stack.expectedAmount === 0 })
            : null,
        ),
      },
      {
        ...seriesOptions,
        id: 'expected',
        color: colors.expectedBar,
        data: stacks.map((stack) =>
          stack.expectedAmount > 0
            ? createSegment(stack, stack.expectedAmount, { isBottom: stack.receivedAmount === 0 })
            : null,
        ),
      },
      {
        ...seriesOptions,
        id: 'empty',
        color: colors.disabledText,
        data: stacks.map((stack) => (stack.totalAmount <= 0 ? createSegment(stack, 0) : null)),
      },
    ],
  };
}

interface Stack extends MonthBar {
  totalAmount: number;
}

/** When refunds exceed receipts, the difference shortens the expected segment, so that a bar's height is its total. */
function getStack({ yearMonth, receivedAmount, expectedAmount }: MonthBar): Stack {
  const totalAmount = receivedAmount + expectedAmount;
  if (receivedAmount >= 0) return { yearMonth, totalAmount, receivedAmount, expectedAmount };
  return { yearMonth, totalAmount, receivedAmount: 0, expectedAmount: Math.max(0, totalAmount) };
}
