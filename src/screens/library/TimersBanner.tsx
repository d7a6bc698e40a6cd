export function TimersBanner(): null {
  return null;
}
