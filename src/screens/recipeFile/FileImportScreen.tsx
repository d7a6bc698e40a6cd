export function FileImportScreen(): null {
  return null;
}
