export function ImageImportScreen(): null {
  return null;
}
