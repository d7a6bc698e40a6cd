export interface Duration {
  start: number;
  end: number;
  seconds: number;
}

export function findDurations(text: string): Duration[] {
  return [...text.matchAll(/(\d+) (min|hour)\w*/gi)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
    seconds: Number(match[1]) * (match[2]?.toLowerCase() === 'min' ? 60 : 3600),
  }));
}
