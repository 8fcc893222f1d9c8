export function useWidgetSync(): void {
  return undefined;
}
