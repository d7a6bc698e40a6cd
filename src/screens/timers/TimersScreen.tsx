export function TimersScreen(): null {
  return null;
}
