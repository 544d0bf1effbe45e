import type { Storage } from './database/storage';
import type { Database } from './database/tables';
import type { Mailer } from './mail/mail';

/** All that the calls need from outside. */
export interface Context {
  db: Database;
  storage: Storage;
  /** How much one account may store. */
  storageLimitBytes: number;
  now: () => number;
  mailer: Mailer;
  supportEmail: string;
}
