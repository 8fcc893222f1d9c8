import { render, screen, waitFor } from '@testing-library/react-native';

import { Chart } from './Chart';
import { createChartOption } from '../features/income/month/createChartOption';
import { COLORS_BY_SCHEME } from '../ui/theme/colors';

// echarts and its React Native renderer run for real, down to the react-native-svg host components.
const mockOnLoad = jest.fn();
jest.mock('echarts/core', () => {
  mockOnLoad();
  return jest.requireActual('echarts/core');
});

const loadCountAtImport = mockOnLoad.mock.calls.length;

// React Native defines `self` at start, and the Jest presets do not. Without it, echarts assumes a browser.
Object.assign(globalThis, { self: globalThis });

// A disposed chart leaves one animation frame pending, which must run before Jest tears the environment down.
afterAll(() => new Promise((resolve) => requestAnimationFrame(resolve)));

/** One bar that fills the chart's width, on an axis from 0 to 100. */
function createOption(...segmentValues: number[]) {
  return {
    animation: false,
    grid: { top: 0, right: 0, bottom: 0, left: 0 },
    xAxis: { type: 'category', show: false, data: ['2027-02'] },
    yAxis: { type: 'value', show: false, min: 0, max: 100 },
    series: segmentValues.map((value) => ({ type: 'bar', stack: 'total', barWidth: '100%', data: [value] })),
  };
}

function listHostProps(hostType: string) {
  return screen.container.queryAll(({ type }) => type === hostType).map(({ props }) => props);
}

function listPaths(): string[] {
  return listHostProps('RNSVGPath').map((props) => props.d);
}

async function renderChart(option) {
  await render(<Chart option={option} width={50} height={100} />);
  await waitFor(() => expect(listPaths()).not.toEqual([]), { timeout: 60_000 });
}

test('does not evaluate echarts on import', () => {
  expect(loadCountAtImport).toBe(0);
});

test('draws stacked bars as native SVG paths', async () => {
  await renderChart(createOption(30, 50));

  expect(listPaths()).toEqual(['M0 100l50 0l0 -30l-50 0Z', 'M0 70l50 0l0 -50l-50 0Z']);
});

test('draws the total of an income bar in the app font', async () => {
  await renderChart(
    createChartOption({
      bars: [{ yearMonth: '2027-02', receivedAmount: 300, expectedAmount: 700 }],
      selectedMonth: '2027-02',
      colors: COLORS_BY_SCHEME.light,
      formatTotal: String,
    }),
  );

  expect(listHostProps('RNSVGTSpan')).toMatchObject([{ content: '1000' }]);
  expect(listHostProps('RNSVGText')).toMatchObject([
    { font: { fontFamily: 'Pretendard', fontWeight: 'bold' } },
  ]);
});

test('replaces the drawing when option changes', async () => {
  await renderChart(createOption(30, 50));

  await screen.rerender(<Chart option={createOption(10)} width={50} height={100} />);

  expect(listPaths()).toEqual(['M0 100l50 0l0 -10l-50 0Z']);
});

test('draws the same option again when width changes', async () => {
  const option = createOption(30);
  await renderChart(option);

  await screen.rerender(<Chart option={option} width={80} height={100} />);

  expect(listPaths()).toEqual(['M0 100l80 0l0 -30l-80 0Z']);
});
