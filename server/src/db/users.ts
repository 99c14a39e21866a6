import type { User } from '@fba/core/api/accounts';
import { Refused } from '@fba/core/api/refusals';
import type { Selectable } from 'kysely';
import type { Database, Tables } from './connection';

export type UserRow = Selectable<Tables['users']>;

export const signedOut = (): Refused => new Refused('signed-out', 'Sign in to continue.');

function planAt(row: UserRow, now: number): Pick<User, 'tier' | 'tierExpiresAt'> {
  if (row.tierExpiresAt && now < row.tierExpiresAt.getTime()) {
    return { tier: row.tier, tierExpiresAt: row.tierExpiresAt.toISOString() };
  }
  if (row.paidUntil && now < row.paidUntil.getTime()) {
    return { tier: 'pro', tierExpiresAt: row.paidUntil.toISOString() };
  }
  return { tier: 'free', tierExpiresAt: null };
}

/** The user with the tier that holds at `now`: no job has to run for a plan to end. */
export const publishUser = (row: UserRow, now: number): User => ({
  id: row.id,
  email: row.email,
  createdAt: row.createdAt.toISOString(),
  analyticsConsent: row.analyticsConsent,
  ...planAt(row, now),
});

/** The account of a verified address, made if there is none. With no address it is always new. */
export const accountOf = (db: Database, email: string | null, now: number): Promise<UserRow> =>
  db
    .insertInto('users')
    .values({ email, createdAt: new Date(now) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
