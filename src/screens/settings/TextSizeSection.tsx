export function TextSizeSection(): null {
  return null;
}
