import 'echarts/lib/chart/bar';
import 'echarts/lib/component/gridSimple';

import { init, use as registerExtensions } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';

import type { ChartProps } from '../../src/services/chart';

registerExtensions([SVGRenderer]);

/** Draws with the same echarts parts as the phone, into the DOM. */
export function BrowserChart({ option, width, height }: ChartProps) {
  function drawChart(element: HTMLDivElement) {
    const chart = init(element, null, { renderer: 'svg', width, height });
    chart.setOption(option);
    return () => chart.dispose();
  }

  return <div ref={drawChart} />;
}
