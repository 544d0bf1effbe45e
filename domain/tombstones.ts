import { DAY_MS } from './calendar';

export const TOMBSTONE_DAYS = 30;
export const TOMBSTONE_MS = TOMBSTONE_DAYS * DAY_MS;
