export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The room a chart has, and the size of its labels. */
export interface Canvas {
  width: number;
  height: number;
  fontSize: number;
}

export const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(high, value));

export const tenths = (value: number) => Math.round(value * 10) / 10;

/** A box's path from the start of its top edge, with corners of radius `r`. */
export function boxOutline(width: number, height: number, r: number): string {
  const across = tenths(width - 2 * r);
  const down = tenths(height - 2 * r);
  if (r === 0) return `h${across}v${down}h${-across}z`;
  return (
    `h${across}q${r} 0 ${r} ${r}v${down}q0 ${r} ${-r} ${r}` +
    `h${-across}q${-r} 0 ${-r} ${-r}v${-down}q0 ${-r} ${r} ${-r}z`
  );
}

/** As path data, so that hundreds of boxes of one colour are one node to draw. */
export function boxPath({ x, y, width, height }: Box, radius: number): string {
  const r = tenths(Math.min(radius, width / 2, height / 2));
  return `M${tenths(x + r)} ${tenths(y)}${boxOutline(width, height, r)}`;
}
