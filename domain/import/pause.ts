/** Lets the screen answer during long work. It throws when the work is no longer wanted. */
export type Pause = () => Promise<void>;

export const neverPause: Pause = async () => {};

const ITEMS_BETWEEN_PAUSES = 200;

export async function forEachWithPauses<T>(
  items: readonly T[],
  pause: Pause,
  work: (item: T, index: number) => void,
) {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_BETWEEN_PAUSES === 0) await pause();
    work(items[index]!, index);
  }
}
