const LOCK = 'writing-database';

let claim: Promise<void> | undefined;

/** Only one tab can open the database file. Resolves once it is this tab's turn, which lasts until it closes. */
export async function claimStorage(): Promise<void> {
  if (!isSecureContext) {
    throw new Error('In a browser this app needs an https:// address, or localhost, to store your work.');
  }
  claim ??= new Promise((granted) => {
    void navigator.locks.request(LOCK, () => {
      granted();
      return new Promise(() => {});
    });
  });
  // Asks the browser not to evict unsent work when the disk runs low.
  void navigator.storage.persist();
  return claim;
}
