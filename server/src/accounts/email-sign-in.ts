import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@fba/core/api/accounts';
import { Refused } from '@fba/core/api/refusals';
import { millisecondsInDay } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../db/connection';
import { inTurn } from '../db/in-turn';
import { PRODUCT_NAME } from '../product';
import type { Services } from '../services';
import { hashSecret, newSecret, SECRET_MINUTES, secretExpiry } from './secrets';

// No limit can lock an address's owner out: whoever is refused another mail has a working link in
// their inbox, and wrong codes never stop a link.
const LIVE_MAILS = 5;
const ATTEMPTS_PER_CODE = 5;
const ATTEMPTS_PER_DAY = 30;

type Mail = Selectable<Tables['signInMails']>;

const mailsOfLastDay = (db: Database, email: string, now: number): Promise<Mail[]> =>
  db
    .selectFrom('signInMails')
    .selectAll()
    .where('email', '=', email)
    .where('expiresAt', '>', new Date(now - millisecondsInDay))
    .execute();

const liveAt = (now: number, mails: Mail[]): Mail[] =>
  mails.filter(({ expiresAt }) => now < expiresAt.getTime());

const mailText = (link: string, code: string): string =>
  `Open this link on your phone to sign in:

${link}

Or type this code in the app: ${code}

Either works once, for ${SECRET_MINUTES} minutes. Don't pass them on.
If you didn't ask to sign in, you can ignore this mail.
`;

/** Never looks at the accounts, so its answer can't tell whether the address has one. */
export async function mailSignIn(services: Services, email: string): Promise<void> {
  const { db, now, jwtSecret, publicUrl, sendMail } = services;
  const token = newSecret();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const tokenHash = hashSecret(jwtSecret, token);
  const codeHash = hashSecret(jwtSecret, `${email} ${code}`);

  await inTurn(db, `mail ${email}`, async (trx) => {
    if (liveAt(now(), await mailsOfLastDay(trx, email, now())).length >= LIVE_MAILS) {
      const message = `We have just sent you ${LIVE_MAILS} mails. Use the link in the last one, or ask again in ${SECRET_MINUTES} minutes.`;
      throw new Refused('too-many-requests', message);
    }
    await trx
      .insertInto('signInMails')
      .values({ tokenHash, codeHash, email, expiresAt: secretExpiry(now()) })
      .execute();
  });

  try {
    const text = mailText(`${publicUrl}/sign-in#token=${token}`, code);
    await sendMail({ to: email, subject: `Sign in to ${PRODUCT_NAME}`, text });
  } catch (error) {
    await spend(db, tokenHash);
    throw error;
  }
}

/** Of several calls at once, only one gets the mail. */
const spend = (db: Database, tokenHash: string): Promise<Mail | undefined> =>
  db.deleteFrom('signInMails').where('tokenHash', '=', tokenHash).returningAll().executeTakeFirst();

/** Uses the link up, and returns the address that it was sent to. */
export async function redeemLink({ db, now, jwtSecret }: Services, token: string): Promise<string> {
  const mail = await db
    .deleteFrom('signInMails')
    .where('tokenHash', '=', hashSecret(jwtSecret, token))
    .where('expiresAt', '>', new Date(now()))
    .returning('email')
    .executeTakeFirst();
  if (mail) return mail.email;
  throw new Refused('sign-in-failed', 'That link has been used or has expired. Ask for a new one.');
}

/** Uses up the mail that holds the code. A wrong code counts against each mail it was tried on. */
export async function redeemCode(
  { db, now, jwtSecret }: Services,
  email: string,
  code: string,
): Promise<void> {
  const codeHash = hashSecret(jwtSecret, `${email} ${code.replace(/[\s-]/g, '')}`);
  const used = await inTurn(db, `mail ${email}`, async (trx) => {
    const mails = await mailsOfLastDay(trx, email, now());
    const live = liveAt(now(), mails);
    if (live.length === 0) return undefined;
    const open = live.filter(({ attempts }) => attempts < ATTEMPTS_PER_CODE);
    if (open.length === 0 || sumBy(mails, ({ attempts }) => attempts) >= ATTEMPTS_PER_DAY) {
      throw new Refused('too-many-requests', 'Too many wrong codes. Use the link in the mail.');
    }
    const match = open.find((mail) => mail.codeHash === codeHash);
    if (match) return spend(trx, match.tokenHash);
    const tried = open.map(({ tokenHash }) => tokenHash);
    await trx
      .updateTable('signInMails')
      .set((row) => ({ attempts: row('attempts', '+', 1) }))
      .where('tokenHash', 'in', tried)
      .execute();
    return undefined;
  });
  if (!used) throw new Refused('sign-in-failed', 'That code is wrong or has expired.');
}
