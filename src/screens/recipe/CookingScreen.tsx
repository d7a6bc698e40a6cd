export function CookingScreen(): null {
  return null;
}
