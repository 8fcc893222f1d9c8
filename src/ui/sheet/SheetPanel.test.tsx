import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SheetPanel } from './SheetPanel';
import { TextField } from '../form/TextField';

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 360, height: 800, scale: 3, fontScale: 1 });
  await render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 16, left: 0 }}>
      <SheetPanel title="Visit">
        <TextField label="Location" />
      </SheetPanel>
    </SafeAreaInsetsContext>,
  );
});

async function emitKeyboardEvent(eventName: string, height: number) {
  const [, listener] = KeyboardEvents.addListener.mock.calls.find(([name]) => name === eventName);
  await act(() => listener({ height }));
}

test.each(['keyboardWillShow', 'keyboardDidShow'])(
  'fits above the keyboard after %s alone',
  async (eventName) => {
    await emitKeyboardEvent(eventName, 300);

    expect(screen.root).toHaveStyle({ maxHeight: 428 });
  },
);

test('returns to its full height when the keyboard hides', async () => {
  await emitKeyboardEvent('keyboardDidShow', 300);

  await emitKeyboardEvent('keyboardDidHide', 0);

  expect(screen.root).toHaveStyle({ maxHeight: 636 });
});

test('scrolls to the focused input when the keyboard shortens the content', async () => {
  const focusedInput = { measureLayout: (_ancestor, onSuccess) => onSuccess(16, 400, 328, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  await emitKeyboardEvent('keyboardWillShow', 300);
  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');

  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 280 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 208 });
});
