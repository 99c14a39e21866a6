import { randomUUID } from 'node:crypto';
import type { Tier } from '@fba/core/api/fields';
import type { SavedLineup } from '@fba/core/api/lineups';
import { hasStarted } from '@fba/core/rules/rounds';
import { getStanding } from '@fba/core/rules/timeline';
import type { Database } from '@fba/server/db/connection';
import { loadSavedLineups } from '@fba/server/db/saved-lineups';
import { accountOf, publishUser } from '@fba/server/db/users';
import { watchSeason } from '@fba/server/season/snapshot';
import { storeEdit } from '@fba/server/lineups/store';
import { grant } from '@fba/server/subscriptions/ledger';
import { createChance } from '../demo/chance';
import { pickTeam, type Habits } from './history';

const PLAN_DAYS = 365;

export const DEMO_MANAGERS: Record<Tier, Habits & { email: string; seed: number }> = {
  free: { email: 'free@example.com', seed: 5, misjudgment: 1.5, trades: 2 },
  pro: { email: 'pro@example.com', seed: 5, misjudgment: 1, trades: 3 },
  ultra: { email: 'ultra@example.com', seed: 10, misjudgment: 0.8, trades: 4 },
};

/**
 * Gives a demo manager his account, his plan and a recorded team for each round so far, each passed
 * by the rules as a manager's own edit is. One who has lineups this season is left as he is.
 */
export async function seedManager(db: Database, tier: Tier, now: number): Promise<void> {
  const manager = DEMO_MANAGERS[tier];
  const user = publishUser(await accountOf(db, manager.email, now), now);
  const snapshot = await watchSeason(db, () => now)();
  const { almanac, league } = snapshot;
  let saved = await loadSavedLineups(db, user.id, league.season.id);
  if (saved.length > 0) return;

  await grant(db, manager.email, tier, PLAN_DAYS, now);
  const chance = createChance(manager.seed);
  for (const round of league.rounds.filter((one) => hasStarted(one, now))) {
    const standing = getStanding(almanac, saved, now, round.number);
    const team = pickTeam(snapshot, standing, manager, chance);
    if (!team) continue;
    const lineup: SavedLineup = {
      ...team,
      id: randomUUID(),
      roundId: round.id,
      kind: 'fielded',
      name: '',
      state: 'saved',
      sortOrder: 0,
      updatedAt: round.deadline,
    };
    saved = await storeEdit(db, {
      user,
      almanac,
      now,
      edit: { type: 'save', lineup },
      key: undefined,
    });
  }
}
