import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer, type Mailer } from '../../apps/server/src/mailer.ts';

export type MailCatcher = {
  url: string;
  /** The production mailer, connected to this catcher. */
  mailer: Mailer;
  stop(): Promise<void>;
};

/**
 * Starts an SMTP server on a free local port, which reports the sign-in code of each message and delivers
 * nothing. It refuses addresses that end in ".invalid", to show how the app handles a mail failure.
 */
export async function startMailCatcher(onCode: (email: string, code: string) => void): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith('.invalid') ? new Error('No such domain') : null),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text }) => {
        const code = /\b\d{6}\b/.exec(text ?? '')?.[0];
        if (code) for (const { address } of envelope.rcptTo) onCode(address, code);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    url,
    mailer: createSmtpMailer(url, 'Alpha-Gal Safety <sign-in@example.com>'),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
