import { act } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

/** Delivers two presses with no render between them, as a double tap does on a busy JavaScript thread. */
export async function pressTwiceBeforeRender(button: TestInstance): Promise<void> {
  await act(async () => {
    button.props.onClick({ nativeEvent: {} });
    button.props.onClick({ nativeEvent: {} });
  });
}
