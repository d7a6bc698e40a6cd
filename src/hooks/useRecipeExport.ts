export function useRecipeExport(): (ids: readonly string[]) => Promise<void> {
  return () => Promise.resolve();
}
