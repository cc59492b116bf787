import { createTransport } from 'nodemailer';

/** Nodemailer waits minutes by default, and a user is waiting for the reply. */
const SMTP_TIMEOUT_MS = 8000;

export type MailMessage = { to: string; subject: string; text: string };

export type Mailer = {
  /** Rejects unless the mail server has accepted the message. */
  sendMail(message: MailMessage): Promise<void>;
};

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
