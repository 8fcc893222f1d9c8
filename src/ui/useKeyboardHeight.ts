import { useEffect, useState } from 'react';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

/** `useKeyboardState` ignores `keyboardDidShow`, the only event for a keyboard that an Android sheet's window opens. */
const EVENT_NAMES = ['keyboardWillShow', 'keyboardDidShow', 'keyboardDidHide'] as const;

/** Returns the keyboard's height in points, and 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(() => KeyboardController.state().height);

  useEffect(() => {
    const subscriptions = EVENT_NAMES.map((eventName) =>
      KeyboardEvents.addListener(eventName, ({ height }) => setKeyboardHeight(height)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardHeight;
}
