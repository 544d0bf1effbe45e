import { useSyncExternalStore } from 'react';

/** A value that every screen shares, and that returns to `resting` when it has not been set for `ms`. */
export function createBriefState<T>(resting: T, ms: number) {
  const listeners = new Set<() => void>();
  let value = resting;
  let expiry: ReturnType<typeof setTimeout>;

  const publish = (next: T) => {
    value = next;
    listeners.forEach((listener) => listener());
  };
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const read = () => value;

  return {
    useValue: function useValue() {
      return useSyncExternalStore(subscribe, read);
    },
    change(next: (current: T) => T) {
      clearTimeout(expiry);
      expiry = setTimeout(() => publish(resting), ms);
      publish(next(value));
    },
  };
}
