import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));

async function pickTime(hour, minute) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await render(<TimePicker label="Start" time="10:00" language="en" {...handlers} />);
  DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 1, 17, hour, minute));
  return handlers;
}

test('reports the picked local time as HH:mm', async () => {
  const { onChange } = await pickTime(7, 5);

  expect(onChange).toHaveBeenCalledWith('07:05');
});

test('closes after a pick on Android only, where the picker is a dialog', async () => {
  const { onClose } = await pickTime(7, 5);

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
