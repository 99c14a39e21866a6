import { chunk, snakeCase } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/connection';
import { LIST_KEYS, type SeasonData } from '../../season/data';
import { loadSeasonWithoutScores } from '../../season/load';
import type { ListChange, Row, SeasonChange } from './differences';

const ROWS_A_STATEMENT = 5000;

/** Every stored season, without scores: neither merging nor forecasting reads them. */
export async function loadSeasons(db: Database): Promise<SeasonData[]> {
  const seasons: SeasonData[] = [];
  for (const { id } of await db.selectFrom('seasons').select('id').orderBy('id').execute())
    seasons.push(await loadSeasonWithoutScores(db, id));
  return seasons;
}

async function writeList(
  db: Database,
  seasonId: string,
  { list, added, changed, removed }: ListChange,
): Promise<void> {
  const table = sql.table(list);
  const fields = Object.keys(added[0] ?? changed[0] ?? removed[0] ?? {});
  const names = fields.map((field) => [field, snakeCase(field)] as const);
  const columns = (of: string[], prefix = ''): RawBuilder<unknown> =>
    sql.join(of.map((field) => sql.ref(prefix + field)));
  const key = columns(['seasonId', ...LIST_KEYS[list]]);
  // One JSON parameter a statement is many times faster than a parameter a value.
  const records = (rows: Row[]): RawBuilder<unknown> => {
    const renamed = rows.map((row) => {
      const record: Row = { season_id: seasonId };
      for (const [field, column] of names) record[column] = row[field];
      return record;
    });
    return sql`json_populate_recordset(null::${table}, ${JSON.stringify(renamed)})`;
  };

  for (const rows of chunk(removed, ROWS_A_STATEMENT))
    await sql`delete from ${table} where (${key}) in (select ${key} from ${records(rows)})`.execute(
      db,
    );
  for (const rows of chunk(added, ROWS_A_STATEMENT))
    await sql`insert into ${table} select * from ${records(rows)}`.execute(db);
  for (const rows of chunk(changed, ROWS_A_STATEMENT)) {
    await sql`
      insert into ${table} select * from ${records(rows)}
      on conflict (${key}) do update set (${columns(fields)}) = row(${columns(fields, 'excluded.')})
    `.execute(db);
  }
}

export async function writeSeason(db: Database, { season, lists }: SeasonChange): Promise<void> {
  const { rules, pricesAt, injuriesAt } = season;
  const values = { rules: JSON.stringify(rules), pricesAt, injuriesAt };
  await db
    .insertInto('seasons')
    .values({ id: rules.id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
  for (const list of lists) await writeList(db, rules.id, list);
}

/** Tells running servers to load the season again. */
export async function raiseDataVersion(db: Database): Promise<void> {
  await db
    .updateTable('dataVersion')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .execute();
}

/** Commits on its own, so that the rounds stay `completed` whatever becomes of the import. */
export async function markAttempted(
  db: Database,
  seasonId: string,
  rounds: number[],
): Promise<void> {
  if (rounds.length === 0) return;
  await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('rounds')
      .set({ scoresAttempted: true })
      .where('seasonId', '=', seasonId)
      .where('number', 'in', rounds)
      .where('scoresAttempted', '=', false)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await raiseDataVersion(trx);
  });
}
