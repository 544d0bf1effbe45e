import { arc } from 'd3-shape';

import type { Point } from './shapes';

export interface RingSlice<Key> {
  key: Key;
  startAngle: number;
  endAngle: number;
  /** Drawn around (0, 0). */
  path: string;
}

const TURN = 2 * Math.PI;
const SEAM_ANGLE = 0.03;
/** A minute beside a hundred hours must still show. */
const SMALLEST_SHARE = 0.015;
export const HOLE_SHARE = 0.68;

export function layOutRing<Key>(
  keys: readonly Key[],
  sizeOf: (key: Key) => number,
  radius: number,
): RingSlice<Key>[] {
  const present = keys.filter((key) => sizeOf(key) > 0);
  const whole = present.reduce((sum, key) => sum + sizeOf(key), 0);
  const shareOf = (key: Key) => Math.max(SMALLEST_SHARE, sizeOf(key) / whole);
  const shares = present.reduce((sum, key) => sum + shareOf(key), 0);
  const draw = arc()
    .cornerRadius(2)
    .padAngle(present.length > 1 ? SEAM_ANGLE : 0);
  let endAngle = 0;
  return present.map((key) => {
    const startAngle = endAngle;
    endAngle += (TURN * shareOf(key)) / shares;
    const path = draw({ startAngle, endAngle, innerRadius: radius * HOLE_SHARE, outerRadius: radius });
    return { key, startAngle, endAngle, path: path ?? '' };
  });
}

/** `point` is measured from the ring's top left corner. The hole belongs to no slice. */
export function sliceAt<Key>(
  point: Point,
  slices: readonly RingSlice<Key>[],
  radius: number,
): Key | undefined {
  const [right, up] = [point.x - radius, radius - point.y];
  if (Math.hypot(right, up) < radius * HOLE_SHARE) return undefined;
  const angle = (Math.atan2(right, up) + TURN) % TURN;
  return slices.find(({ endAngle }) => angle < endAngle)?.key;
}
