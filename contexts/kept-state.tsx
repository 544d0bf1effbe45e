import { createContext, use, useState, type ReactNode } from 'react';

const KeptValues = createContext<Map<string, unknown> | null>(null);

/** Lets the screens inside it be left, and found again as they were. */
export function KeptStateProvider({ children }: { children: ReactNode }) {
  const [values] = useState(() => new Map<string, unknown>());
  return <KeptValues value={values}>{children}</KeptValues>;
}

/** The value last kept under `key` before this component mounted, and the way to keep another. */
export function useKeptValue<T>(key: string, initial: () => T): [T, (value: T) => void] {
  const values = use(KeptValues);
  const [found] = useState(() => (values?.has(key) ? (values.get(key) as T) : initial()));
  return [found, (value) => void values?.set(key, value)];
}

/** `useState` that outlives its component. The bottom bar's tabs stay mounted, so they need no provider. */
export function useKeptState<T>(key: string, initial: () => T): [T, (value: T) => void] {
  const [found, keep] = useKeptValue(key, initial);
  const [value, setValue] = useState(found);
  return [
    value,
    (next) => {
      keep(next);
      setValue(next);
    },
  ];
}

/** What the writer has picked, if anything yet. */
export const useKeptPick = <T,>(key: string) => useKeptState<T | undefined>(key, () => undefined);
