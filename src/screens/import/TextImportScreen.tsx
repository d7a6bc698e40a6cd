export function TextImportScreen(): null {
  return null;
}
