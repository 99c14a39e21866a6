import type { Database } from '@fba/server/db/connection';
import { seasonIds } from '@fba/server/season/load';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Clock } from './clock';
import type { DemoOptions } from './demo/season';
import { importDemo } from './seasons';

const SEASON_OVER = 'There is no round left to play.';

/** Each says in a sentence what it did. Neither ever turns the clock back. */
export interface RoundControls {
  passDeadline(): Promise<string>;
  playNextRound(): Promise<string>;
}

/** `demo` holds the options that the season was made with, if it is the demo season. */
export function roundControls(
  db: Database,
  clock: Clock,
  demo: DemoOptions | undefined,
): RoundControls {
  async function nextRound(): Promise<{ number: number; deadline: Date } | undefined> {
    return db
      .selectFrom('rounds')
      .select(['number', 'deadline'])
      .where('seasonId', '=', (await seasonIds(db)).at(-1) ?? '')
      .where('processed', '=', false)
      .orderBy('number')
      .executeTakeFirst();
  }

  return {
    async passDeadline() {
      const round = await nextRound();
      if (!round) return SEASON_OVER;
      clock.set(Math.max(clock.now(), round.deadline.getTime() + millisecondsInMinute));
      return `Round ${round.number}’s deadline has passed.`;
    },

    async playNextRound() {
      if (!demo) {
        return 'There is nothing to play: only the demo season makes up its results. Import the next round with npm run ingest.';
      }
      const round = await nextRound();
      if (!round) return SEASON_OVER;
      const eve = await importDemo(db, { ...demo, roundsPlayed: round.number }, clock.now());
      clock.set(Math.max(clock.now(), eve));
      return `Round ${round.number} has been played.`;
    },
  };
}
