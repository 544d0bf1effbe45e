import { useEffect, useSyncExternalStore } from 'react';

const feet = new Set<{ height: number }>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const tallest = () => Math.max(0, ...Array.from(feet, ({ height }) => height));
const notify = () => listeners.forEach((listener) => listener());

/** Keeps toasts above a bar of this height at the bottom of the screen, for as long as it is there. */
export function useToastsAbove(height: number): void {
  useEffect(() => {
    const foot = { height };
    feet.add(foot);
    notify();
    return () => {
      feet.delete(foot);
      notify();
    };
  }, [height]);
}

/** 0 when no such bar is open. */
export function useFootHeight(): number {
  return useSyncExternalStore(subscribe, tallest);
}
