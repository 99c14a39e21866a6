import { sql } from 'kysely';
import type { Database } from '../db/connection';
import { LIST_KEYS, type RoundForecast, type SeasonData, type SeasonList } from './data';

/** The seasons that have rounds, oldest first: the last is the current one. */
export async function seasonIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('rounds')
    .select('seasonId')
    .groupBy('seasonId')
    .orderBy((eb) => eb.fn.max('deadline'))
    .orderBy('seasonId')
    .execute();
  return rows.map((row) => row.seasonId);
}

export async function loadSeason(db: Database, id: string): Promise<SeasonData> {
  const season = await db
    .selectFrom('seasons')
    .select(['rules', 'pricesAt', 'injuriesAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const lists: Record<string, unknown[]> = {};
  for (const [list, key] of Object.entries(LIST_KEYS)) {
    const rows = await db
      .selectFrom(list as SeasonList)
      .selectAll()
      .where('seasonId', '=', id)
      .orderBy(sql.join(key.map((column) => sql.ref(column))))
      .execute();
    lists[list] = rows.map(({ seasonId: _, ...row }) => row);
  }
  return { ...season, ...lists } as SeasonData;
}

export interface StoredForecast extends RoundForecast {
  madeAt: Date;
}

export function loadForecast(
  db: Database,
  seasonId: string,
  round: number,
): Promise<StoredForecast | undefined> {
  return db
    .selectFrom('forecasts')
    .select(['madeAt', 'projections', 'defense', 'outlooks', 'absences', 'coaches'])
    .where('seasonId', '=', seasonId)
    .where('round', '=', round)
    .executeTakeFirst();
}
