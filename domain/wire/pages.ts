export const PAGE_ROWS = 500;
/** One page up and one down take about ten seconds at 400 kbit/s, inside the 15 s limit of a call. */
const PAGE_BYTES = 256 * 1024;
/** A page, and room for the rest of the request. One row is at most about 32 KiB, however its text is escaped. */
export const SYNC_BODY_BYTES = PAGE_BYTES + 64 * 1024;

const utf8 = new TextEncoder();
export const bytesOfText = (text: string) => utf8.encode(text).length;

/** As many leading rows as one page holds, and always at least one. */
export function firstPage<Row>(rows: readonly Row[], bytesOf: (row: Row) => number): Row[] {
  const page: Row[] = [];
  let bytes = 0;
  for (const row of rows) {
    bytes += bytesOf(row);
    if (page.length === PAGE_ROWS || (page.length > 0 && bytes > PAGE_BYTES)) break;
    page.push(row);
  }
  return page;
}
