import { Text } from 'react-native';

import type { ChartProps } from '../../src/services/chart';

export const CHART_TEST_ID = 'chart';

/** Renders `option` as JSON, for tests to read. */
export function FakeChart({ option }: ChartProps) {
  return <Text testID={CHART_TEST_ID}>{JSON.stringify(option)}</Text>;
}
