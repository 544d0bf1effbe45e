// Takes the place of domain/wire/pages, so that a handful of records is enough for pushes, pulls, cascades and
// purges to be cut off half-way.

export const PAGE_ROWS = 6;
export const SYNC_BODY_BYTES = Infinity;
export const bytesOfText = (text: string) => text.length;
export const firstPage = (rows) => rows.slice(0, PAGE_ROWS);
