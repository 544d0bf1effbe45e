import { createTransport } from 'nodemailer';

import { removeMailFiles, writeMailFile, type IsGone } from './mail-files';

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Removes the mail kept on this machine that is to or from a writer who is gone. */
  removeCopies(isGone: IsGone): Promise<void>;
  /** Resolves once the mail now under way has been sent or has failed. */
  settled(): Promise<void>;
}

/** `folder` can hold mail even with SMTP, from the time before that was set up. */
export function createMailer(smtpUrl: string | undefined, address: string, folder: string): Mailer {
  const smtp = smtpUrl && createTransport(smtpUrl, { from: { name: 'Writing Statistics Tracker', address } });
  const deliver = async (mail: Mail) =>
    smtp ? void (await smtp.sendMail(mail)) : writeMailFile(folder, mail);
  const underWay = new Set<Promise<void>>();
  return {
    send(mail) {
      const sending = deliver(mail).finally(() => underWay.delete(sending));
      underWay.add(sending);
      return sending;
    },
    removeCopies: (isGone) => removeMailFiles(folder, isGone),
    settled: async () => void (await Promise.allSettled(underWay)),
  };
}
