const DOWNLOAD_GRACE_MS = 60_000;

export async function shareCsv(name: string, csv: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

/** A download belongs to the writer, and the app keeps no copy. */
export async function removeSharedFiles(): Promise<void> {}
