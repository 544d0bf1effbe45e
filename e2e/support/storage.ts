/** Searches the files in which the browser keeps the database. */
export const isStored = (page, trace: string) =>
  page.evaluate(async (wanted) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    let bytes = '';
    for await (const file of pool.values()) bytes += await (await file.getFile()).text();
    return bytes.includes(wanted);
  }, trace);
