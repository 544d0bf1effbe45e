import type { Task } from '@/domain/records';
import type { HeldTasks } from '@/domain/today/agenda';
import { createBriefState } from '@/hooks/brief-state';

/** Counted from the last tick, so that no row moves while several are being ticked. */
const HOLD_MS = 3000;

const { useValue, change } = createBriefState<HeldTasks>(new Map(), HOLD_MS);

export const useHeldTasks = useValue;

/** Keeps a task where it is listed for a moment, so that a second tap meets the same one. */
export function holdInPlace({ id, done }: Task): void {
  change((held) => (held.has(id) ? held : new Map(held).set(id, done)));
}
