// Metro does not tree-shake, so `echarts/charts` and `echarts/components` would bundle every chart type.
import 'echarts/lib/chart/bar';
import 'echarts/lib/component/gridSimple';

import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { init, use as registerExtensions, type EChartsType } from 'echarts/core';
import { useEffect, useRef } from 'react';

import type { ChartProps } from '../services/chart';

registerExtensions([SVGRenderer]);

export default function EChartsView({ option, width, height }: ChartProps) {
  const elementRef = useRef<HTMLElement>(null);
  const chartRef = useRef<EChartsType>(null);

  useEffect(() => {
    const chart = init(elementRef.current, null, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [width, height]);

  // A new `width` or `height` creates a new chart, which needs `option` again.
  useEffect(() => {
    chartRef.current?.setOption(option, { notMerge: true });
  }, [option, width, height]);

  return <SvgChart ref={elementRef} handleGesture={false} />;
}
