export const WRITE_INTERVAL_MS = 300;

/**
 * Stores typing: the first keystroke at once, then the latest text once in each interval. A write for each
 * keystroke would queue up ahead of a tap.
 */
export function throttle<T>(write: (latest: T) => void) {
  let waiting: { latest: T } | undefined;
  let interval: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    clearTimeout(interval);
    interval = undefined;
    if (!waiting) return;
    const { latest } = waiting;
    waiting = undefined;
    write(latest);
    interval = setTimeout(flush, WRITE_INTERVAL_MS);
  }

  return {
    flush,
    keep(latest: T) {
      waiting = { latest };
      if (interval === undefined) flush();
    },
  };
}
