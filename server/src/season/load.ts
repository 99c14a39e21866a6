import { sql } from 'kysely';
import type { Database } from '../db/connection';
import {
  LIST_KEYS,
  type RoundForecast,
  type ScoreRow,
  type SeasonData,
  type SeasonList,
} from './data';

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

/**
 * Selects each column under its camelCase alias, so that the driver's row objects are used as they
 * are. The camel-case plugin copies every row, which takes longer than the query.
 */
async function loadList(db: Database, seasonId: string, list: SeasonList): Promise<object[]> {
  const query = db.selectFrom(list).where('seasonId', '=', seasonId);
  const firstRow = await query.selectAll().limit(1).executeTakeFirst();
  if (!firstRow) return [];
  const columns = Object.keys(firstRow)
    .filter((field) => field !== 'seasonId')
    .map((field) => sql.ref(field).as(sql.raw(`"${field}"`)));
  const keyColumns = sql.join(LIST_KEYS[list].map((column) => sql.ref(column)));
  const compiledQuery = query.select(columns).orderBy(keyColumns).compile();
  const { rows } = await db.withoutPlugins().executeQuery(compiledQuery);
  return rows;
}

/** Loads a season with `scores` empty. They are its longest list, and derived from the others. */
export async function loadSeasonWithoutScores(db: Database, id: string): Promise<SeasonData> {
  const season = await db
    .selectFrom('seasons')
    .select(['rules', 'pricesAt', 'injuriesAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const lists: Record<string, unknown[]> = {};
  for (const list of Object.keys(LIST_KEYS) as SeasonList[])
    lists[list] = list === 'scores' ? [] : await loadList(db, id, list);
  return { ...season, ...lists } as SeasonData;
}

export async function loadScores(db: Database, seasonId: string): Promise<ScoreRow[]> {
  return (await loadList(db, seasonId, 'scores')) as ScoreRow[];
}

export async function loadSeason(db: Database, id: string): Promise<SeasonData> {
  return { ...(await loadSeasonWithoutScores(db, id)), scores: await loadScores(db, id) };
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
