import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('passes aria-live to the native view as accessibilityLiveRegion', async () => {
  await render(<Text aria-live="polite">2027</Text>);

  expect(screen.getByText('2027')).toHaveProp('accessibilityLiveRegion', 'polite');
});
