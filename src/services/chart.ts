import type { BarSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

export type ChartOption = ComposeOption<BarSeriesOption | GridComponentOption>;

/** Draws an echarts option at a size in points. It handles no touches. */
export interface ChartProps {
  option: ChartOption;
  width: number;
  height: number;
}
