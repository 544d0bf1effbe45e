import { createTransport } from 'nodemailer';

import { removeMailFiles, type IsGone } from './mail-files';

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}
export type SendMail = (mail: Mail) => Promise<void>;

export interface Mailer {
  send: SendMail;
  /** Removes the mail kept on this machine that is to or from a writer who is gone. */
  removeCopies(isGone: IsGone): Promise<void>;
  /** Resolves once the mail now under way has been sent or has failed. */
  settled(): Promise<void>;
}

const sender = (address: string) => ({ name: 'Writing Statistics Tracker', address });

export function mailBySmtp(url: string, from: string): SendMail {
  const transport = createTransport(url, { from: sender(from) });
  return async (mail) => {
    await transport.sendMail(mail);
  };
}

/** `folder` can hold mail even when `deliver` writes none, from the time before SMTP was set up. */
export function createMailer(deliver: SendMail, folder: string): Mailer {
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
