import { createTransport } from 'nodemailer';
import { outage, TIMEOUT_MS } from './outage';

/** Resolves once the mail server has taken the mail. */
export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<void>;

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** A mail signs its reader in, so it leaves this machine only over TLS, unless the URL says not. */
export function smtpMailer(url: string, from: string): SendMail {
  const { hostname, searchParams } = new URL(url);
  const plain = LOOPBACK.includes(hostname) || searchParams.get('ignoreTLS') === 'true';
  const transport = createTransport({
    url,
    ...(plain ? { ignoreTLS: true } : { requireTLS: true }),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    try {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    } catch (error) {
      throw outage('Our mail server', error);
    }
  };
}
