import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table forecasts (
      season_id text not null references seasons on delete cascade,
      round integer not null,
      made_at timestamptz not null,
      projections jsonb not null,
      defense jsonb not null,
      outlooks jsonb not null,
      absences jsonb not null,
      coaches jsonb not null,
      primary key (season_id, round)
    );
  `.execute(db);
}
