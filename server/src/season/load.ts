import { camelCase } from 'es-toolkit';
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

/** Renames the columns once a list: the camel-case plugin does it once a row, at twice the time. */
async function loadList(db: Database, seasonId: string, list: SeasonList): Promise<object[]> {
  const query = db
    .selectFrom(list)
    .selectAll()
    .where('seasonId', '=', seasonId)
    .orderBy(sql.join(LIST_KEYS[list].map((column) => sql.ref(column))));
  const { rows } = await db.withoutPlugins().executeQuery<Record<string, unknown>>(query.compile());
  const names = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'season_id')
    .map((column) => ({ column, field: camelCase(column) }));
  return rows.map((row) => {
    const renamed: Record<string, unknown> = {};
    for (const { column, field } of names) renamed[field] = row[column];
    return renamed;
  });
}

export async function loadSeason(db: Database, id: string): Promise<SeasonData> {
  const season = await db
    .selectFrom('seasons')
    .select(['rules', 'pricesAt', 'injuriesAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const lists: Record<string, unknown[]> = {};
  for (const list of Object.keys(LIST_KEYS) as SeasonList[])
    lists[list] = await loadList(db, id, list);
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
