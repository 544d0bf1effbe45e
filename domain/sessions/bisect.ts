/** The first index at which `reached` holds, in a list where it holds from there on; else the length. */
export function bisect<T>(items: ArrayLike<T>, reached: (item: T, index: number) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (reached(items[middle]!, middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
