import type { Database } from './database/tables';
import type { SendMail } from './mail/mail';

/** All that the calls need from outside. */
export interface Context {
  db: Database;
  now: () => number;
  sendMail: SendMail;
  supportEmail: string;
}
