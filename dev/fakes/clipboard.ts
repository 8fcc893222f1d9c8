import type { Clipboard } from '../../src/services/clipboard';

export interface FakeClipboard extends Clipboard {
  setText(text: string): void;
}

export function createFakeClipboard(): FakeClipboard {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,
    setText(text) {
      clipboardText = text;
    },
  };
}
