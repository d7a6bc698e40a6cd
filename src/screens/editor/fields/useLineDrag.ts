import { useRef, useState } from 'react';

export interface LineDrag {
  measure(id: string, height: number): void;
  /** `distance` is how far the line has been pulled from its place. */
  hover(id: string, distance: number): void;
  drop(id: string, distance: number | null): void;
}

interface Landing {
  from: number;
  to: number;
}

/** Works out where a dragged line would land. The lines differ in height, so each reports its own. */
export function useLineDrag(
  lineIds: () => string[],
  onMove: (id: string, position: number) => void,
): [LineDrag, Landing | null] {
  const heights = useRef(new Map<string, number>());
  const [landing, setLanding] = useState<Landing | null>(null);

  const landingOf = (id: string, distance: number): Landing => {
    const ids = lineIds();
    const [from, direction] = [ids.indexOf(id), Math.sign(distance)];
    let [to, left] = [from, Math.abs(distance)];
    for (;;) {
      const height = heights.current.get(ids[to + direction] ?? '');
      if (!direction || height === undefined || left < height / 2) return { from, to };
      left -= height;
      to += direction;
    }
  };
  const drag: LineDrag = {
    measure: (id, height) => heights.current.set(id, height),
    hover(id, distance) {
      const next = landingOf(id, distance);
      setLanding(current => (current?.to === next.to ? current : next));
    },
    drop(id, distance) {
      const { from, to } = landingOf(id, distance ?? 0);
      setLanding(null);
      if (to !== from) onMove(id, to);
    },
  };
  return [drag, landing];
}
