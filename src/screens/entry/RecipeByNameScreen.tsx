export function RecipeByNameScreen(): null {
  return null;
}
