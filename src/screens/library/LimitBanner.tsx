export function LimitBanner(): null {
  return null;
}
