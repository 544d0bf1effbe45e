/** A phone runs one copy of the app, so the storage is always ours. */
export async function claimStorage(): Promise<void> {}
