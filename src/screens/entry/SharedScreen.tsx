export function SharedScreen(): null {
  return null;
}
