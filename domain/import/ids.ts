import { v5 } from 'uuid';

/** Changing it would let every file that was ever imported come in again. */
const NAMESPACE = '6f1d0c52-8a43-4b7e-9d35-2c7be1a4f980';

/** The same on every device, so that importing a row again finds its record. */
export function idOfContent(content: string): string {
  return v5(content, NAMESPACE);
}

// A deleted record comes back under an id that differs only in its second group, by which it is found again.
const familyOf = (id: string) => id.slice(0, 9) + id.slice(13);

function nextInFamily(id: string): string {
  const group = (parseInt(id.slice(9, 13), 16) + 1) % 0x10000;
  return id.slice(0, 9) + group.toString(16).padStart(4, '0') + id.slice(13);
}

/** The ids that an account has used. */
export function usedIds() {
  const deleted = new Set<string>();
  const live = new Map<string, string>();
  return {
    add(id: string, isLive: boolean): void {
      if (isLive) live.set(familyOf(id), id).set(id, id);
      else deleted.add(id);
    },
    /** The id under which a file's record is in the account, or else the one to store it under. */
    resolve(wanted: string): { id: string; exists: boolean } {
      const found = live.get(wanted) ?? live.get(familyOf(wanted));
      let id = found ?? wanted;
      while (deleted.has(id)) id = nextInFamily(id);
      return { id, exists: found !== undefined };
    },
  };
}
export type UsedIds = ReturnType<typeof usedIds>;
