export function useOrphanFileCleanup(): void {
  return undefined;
}
