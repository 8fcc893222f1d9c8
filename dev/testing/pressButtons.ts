import { screen, userEvent } from '@testing-library/react-native';

/** Waits for each named button in turn and presses it. */
export async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}
