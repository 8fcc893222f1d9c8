export type ChartProps = Record<never, never>;
