/** Returns the first capture group of each match of `pattern`, sorted. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1] ?? '').sort();
}
