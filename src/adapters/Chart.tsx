import { lazy, Suspense } from 'react';

import type { ChartProps } from '../services/chart';

// echarts is evaluated when the first chart mounts, so it adds nothing to the app's start.
const EChartsView = lazy(() => import('./EChartsView'));

export function Chart(props: ChartProps) {
  return (
    <Suspense>
      <EChartsView {...props} />
    </Suspense>
  );
}
