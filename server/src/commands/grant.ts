import { Email } from '@fba/core/api/accounts';
import { Tier } from '@fba/core/api/fields';
import { TIER_NAMES } from '@fba/core/rules/plans';
import { type } from 'arktype';
import { connect } from '../db/connection';
import { migrate } from '../db/migrate';
import { exitWith } from '../exit';
import { DatabaseSettings, readSettings } from '../settings';
import { grant } from '../subscriptions/ledger';
import { subscriptionStatus } from '../subscriptions/plans';

const USAGE = `Usage: npm run grant -- EMAIL TIER DAYS
Gives the address pro or ultra from now, in place of any earlier grant. free takes a grant away.`;

const Arguments = type({
  EMAIL: Email,
  TIER: type('string.lower').to(Tier),
  DAYS: type('string').pipe((text) => Number(text), type('0 <= number <= 36500')),
});

async function run(words: string[]): Promise<void> {
  if (words.includes('--help')) return console.log(USAGE);
  if (words.length !== 3) throw new Error(USAGE);
  const parsed = Arguments({ EMAIL: words[0], TIER: words[1], DAYS: words[2] });
  if (parsed instanceof type.errors) throw new Error(`${parsed.summary}\n${USAGE}`);

  const db = connect(readSettings(DatabaseSettings, process.env).DATABASE_URL);
  await migrate(db);
  const now = Date.now();
  const id = await grant(db, parsed.EMAIL, parsed.TIER, parsed.DAYS, now);
  const { user, plan } = await subscriptionStatus(db, id, now);
  await db.destroy();

  const until = plan ? ` until ${plan.endsAt}` : '';
  const paid = plan && plan.store !== 'complimentary' ? ', by a subscription of their own' : '';
  console.log(`${user.email} is on ${TIER_NAMES[user.tier]}${until}${paid}.`);
}

run(process.argv.slice(2)).catch(exitWith);
