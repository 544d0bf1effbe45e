import type { ReactElement } from 'react';

import type { Point } from '@/domain/charts/shapes';

/** How far a finger moves sideways before it is a drag. */
export const DRAG_SLOP = 8;

export interface TouchAreaProps {
  onTap: (point: Point) => void;
  /** Without it, a sideways drag is left to a scroll view. */
  onDrag?: (point: Point) => void;
  children: ReactElement;
}
