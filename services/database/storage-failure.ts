/** SQLite's words for a full disk, and a browser's for a site that has used up its quota. */
const NO_ROOM = /disk is full|disk I\/O error|quota/i;

/** Rethrows a failure of the storage in words that say what to do, and any other as it is. */
export function explainStorageFailure(error: unknown): never {
  if (!NO_ROOM.test(String(error))) throw error;
  throw new Error(
    'The storage on this device is full, or cannot be written to. Free some space and try again.',
    {
      cause: error,
    },
  );
}
