export function WebImportScreen(): null {
  return null;
}
