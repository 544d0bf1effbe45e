const LOCK = 'writing-database';

let claim: Promise<void> | undefined;

/** Only one tab can open the database file. Resolves once it is this tab's turn, which lasts until it closes. */
export async function claimStorage(onWaiting: () => void): Promise<void> {
  if (!isSecureContext) {
    throw new Error('In a browser this app needs an https:// address, or localhost, to store your work.');
  }
  claim ??= new Promise((granted) => {
    // A reload frees the lock within moments; only a longer wait means another tab.
    const notice = setTimeout(onWaiting, 500);
    void navigator.locks.request(LOCK, () => {
      clearTimeout(notice);
      granted();
      return new Promise(() => {});
    });
  });
  // Asks the browser not to evict unsent work when the disk runs low.
  void navigator.storage.persist();
  return claim;
}
