import { parse, v5 } from 'uuid';

import { importedVersion, isImported } from '../imported-versions';

/** Changing it would let every file that was ever imported come in again. */
const NAMESPACE = parse('6f1d0c52-8a43-4b7e-9d35-2c7be1a4f980');
const UTF_8 = new TextEncoder();

/** The same on every device, so that importing a row again finds its record. */
export function idOfContent(content: string): string {
  return v5(UTF_8.encode(content), NAMESPACE);
}

/** The app's own sessions have random ids, of version 4. */
export const isIdOfContent = (id: string) => id[14] === '5';

// A deleted record comes back under an id that differs only in its second group, by which it is found again.
const familyOf = (id: string) => id.slice(0, 9) + id.slice(13);

function nextInFamily(id: string): string {
  const group = (parseInt(id.slice(9, 13), 16) + 1) % 0x10000;
  return id.slice(0, 9) + group.toString(16).padStart(4, '0') + id.slice(13);
}

export interface Resolved {
  /** The id that the file's record has in the account, or else the one to store it under. */
  id: string;
  /** `deleted` is by the writer: a record that Undo removed is new again. */
  status: 'there' | 'deleted' | 'new';
  updatedAt: number;
}

/** Finds a file's records among the `used` ids, each of which has the version that deleted it, or null. */
export function idResolver(used: [id: string, deletedAt: number | null][], now: number) {
  const versions = new Map(used);
  const liveByFamily = new Map(
    used.flatMap(([id, deleted]) => (deleted === null ? [[familyOf(id), id]] : [])),
  );
  /** `own` is the version that an export gives the record. */
  return (wanted: string, own = 0): Resolved => {
    const found = versions.get(wanted) === null ? wanted : liveByFamily.get(familyOf(wanted));
    if (found) return { id: found, status: 'there', updatedAt: own };
    const isDeleted = (version: number) => !isImported(version) && version >= own;
    let id = wanted;
    while (isDeleted(versions.get(id) ?? 0)) id = nextInFamily(id);
    const updatedAt = Math.max(importedVersion(now, id === wanted ? own : 0), (versions.get(id) ?? 0) + 1);
    return { id, status: id === wanted ? 'new' : 'deleted', updatedAt };
  };
}
