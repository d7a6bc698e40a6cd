export function DraftsScreen(): null {
  return null;
}
