import nodemailer from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../protocol/loginCode.js';

// nodemailer's defaults are minutes, far past the app's request timeout.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendLoginCode: ({ address, code }) =>
      transport.sendMail({
        from: mailFrom,
        // nodemailer would parse a string as a list of recipients.
        to: { name: '', address },
        subject: 'Your Downstep sign-in code',
        text: [
          `Your code is ${code}`,
          `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      }),
  };
}
