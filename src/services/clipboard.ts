export interface Clipboard {
  /** Resolves to an empty string when the clipboard has no text or the user refuses the paste. */
  readText(): Promise<string>;
}
