/** Of at least one value, in order. */
export function medianOf(values: ArrayLike<number>): number {
  return (values[(values.length - 1) >> 1]! + values[values.length >> 1]!) / 2;
}
