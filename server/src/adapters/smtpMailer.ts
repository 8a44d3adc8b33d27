import nodemailer from 'nodemailer';
import type { Config } from '../config.ts';
import type { Mailer } from './mailer.ts';

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer(
  config: Pick<Config, 'smtpUrl' | 'mailFrom'>,
): Mailer {
  const transport = nodemailer.createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ senderName, ...mail }) {
      await transport.sendMail({
        ...mail,
        inReplyTo: mail.references,
        from: { name: senderName, address: config.mailFrom },
      });
    },
  };
}
