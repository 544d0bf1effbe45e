import { useEffect, useState } from 'react';

const HOLD_MS = 1000;

/**
 * Native wheels and switches go back at once unless they are given the value just chosen, and a stored value
 * takes a moment to arrive. This holds the choice until it does, or until it has plainly been declined.
 */
export function useHeldValue<T>(value: T, onChange: (value: T) => void): [T, (value: T) => void] {
  const [held, setHeld] = useState<{ chosen: T }>();
  if (held && held.chosen === value) setHeld(undefined);
  useEffect(() => {
    if (!held) return;
    const release = setTimeout(() => setHeld(undefined), HOLD_MS);
    return () => clearTimeout(release);
  }, [held]);

  const choose = (chosen: T) => {
    setHeld({ chosen });
    onChange(chosen);
  };
  return [held ? held.chosen : value, choose];
}
