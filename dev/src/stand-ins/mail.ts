import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  time: number;
}

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  caught: CaughtMail[];
  /** While true, it turns every connection away. */
  down: boolean;
  /** What the last mail to an address offers for signing in. */
  signInOf(address: string): { link: string; token: string; code: string };
  close(): Promise<void>;
}

export async function startMailCatcher(now: () => number): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(catcher.down ? new Error('Out of service') : undefined),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        catcher.caught.push({ to, subject, text, time: now() });
        done();
      }, done);
    },
  });
  // A client that hangs up is reported here, and must not end the process.
  smtp.on('error', () => {});
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    caught: [],
    down: false,
    signInOf(address) {
      const text = catcher.caught.findLast(({ to }) => to === address)?.text ?? '';
      const [link, token] = /\S+#token=(\S+)/.exec(text) ?? [];
      const [, code] = /: (\d{6})$/m.exec(text) ?? [];
      if (!link || !token || !code) throw new Error(`No sign-in mail has come for ${address}.`);
      return { link, token, code };
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return catcher;
}
