import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Call it at the top of a test file. Returns a maker of empty folders, all removed after the file's tests. */
export function temporaryFolders() {
  const root = mkdtempSync(join(tmpdir(), 'writing-test-'));
  afterAll(() => {
    try {
      rmSync(root, { recursive: true, force: true });
    } catch {
      // Windows keeps a SQLite file locked until its statements are garbage-collected.
    }
  });
  return () => mkdtempSync(join(root, 'case-'));
}
