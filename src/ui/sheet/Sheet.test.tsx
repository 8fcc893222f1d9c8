import { render, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { Sheet } from './Sheet';
import { Button } from '../Button';
import { showToast } from '../toast/showToast';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

// Both native sheets keep their children mounted until the closing animation ends.
jest.mock('@expo/ui', () => {
  const { View } = jest.requireActual('react-native');
  return {
    BottomSheet: ({ children }) => <View testID="bottom-sheet">{children}</View>,
    RNHostView: ({ children }) => children,
  };
});

function SaveSheet({ isOpen, onSave = noop }: { isOpen: boolean; onSave?: () => void }) {
  return <Sheet onClose={noop}>{isOpen && <Button label="Save" onPress={onSave} />}</Sheet>;
}

test('ignores a second press during the closing animation', async () => {
  const onSave = jest.fn();
  await render(<SaveSheet isOpen onSave={onSave} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.rerender(<SaveSheet isOpen={false} onSave={onSave} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSave).toHaveBeenCalledTimes(1);
});

test('replaces the native sheet only on Android when it opens during the closing animation', async () => {
  await render(<SaveSheet isOpen />);
  await screen.rerender(<SaveSheet isOpen={false} />);
  const closingSheet = screen.getByTestId('bottom-sheet');

  await screen.rerender(<SaveSheet isOpen />);

  const isReplaced = screen.getByTestId('bottom-sheet') !== closingSheet;
  expect(isReplaced).toBe(Platform.select({ android: true, ios: false }));
});

test('draws its own toast again in the host of the screen when it closes', async () => {
  const drawToast = jest.spyOn(Toast, 'show').mockReset();
  await render(<SaveSheet isOpen />);
  showToast({ message: 'Saved' });

  await screen.rerender(<SaveSheet isOpen={false} />);

  expect(drawToast).toHaveBeenCalledTimes(2);
});

test('does not restart a toast from before it opened', async () => {
  const drawToast = jest.spyOn(Toast, 'show').mockReset();
  showToast({ message: 'You earned jelly' });
  await render(<SaveSheet isOpen />);

  await screen.rerender(<SaveSheet isOpen={false} />);

  expect(drawToast).toHaveBeenCalledTimes(1);
});
