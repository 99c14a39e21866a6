import { resolve } from 'node:path';
import type { Database } from '@fba/server/db/connection';
import { ingestAndArchive } from '@fba/server/ingestion/import-directory';
import { formatReport } from '@fba/server/ingestion/report';
import { seasonIds } from '@fba/server/season/load';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Clock } from './clock';
import type { DemoOptions } from './demo/season';
import { importDemo } from './seasons';

const SEASON_OVER = 'There is no round left to play.';

/** Each method resolves to a message for the dev page. None sets the clock to an earlier time. */
export interface RoundControls {
  passDeadline(): Promise<string>;
  playNextRound(): Promise<string>;
  /** Imports the `import` directory at the dev clock's time, which `npm run ingest` cannot read. */
  importFiles(): Promise<string>;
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
        return 'There is nothing to play: only the demo season makes up its results. Put the next round’s files into import/, pass the deadline and import them.';
      }
      const round = await nextRound();
      if (!round) return SEASON_OVER;
      const eve = await importDemo(db, { ...demo, roundsPlayed: round.number }, clock.now());
      clock.set(Math.max(clock.now(), eve));
      return `Round ${round.number} has been played.`;
    },

    async importFiles() {
      const report = await ingestAndArchive(db, resolve('import'), [], { now: clock.now() });
      console.log(formatReport(report));
      const outcome = report.ok ? `Files imported: ${report.files.length}` : 'The import failed';
      return `${outcome}. The report is in the terminal.`;
    },
  };
}
