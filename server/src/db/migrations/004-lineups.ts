import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table lineups (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      season_id text not null,
      round integer not null,
      kind text not null check (kind in ('fielded', 'draft')),
      name text not null,
      player_ids text[] not null,
      coach_id text,
      captain_id text,
      bench_ids text[] not null,
      sixth_man_id text,
      bank_tenths integer,
      state text not null check (state in ('editing', 'saved', 'locked')),
      sort_order double precision not null,
      updated_at timestamptz not null
    );
    create index on lineups (user_id, season_id);
    create unique index one_fielded_team on lineups (user_id, season_id, round) where kind = 'fielded';
    create unique index one_locked_draft on lineups (user_id, season_id, round) where state = 'locked';

    create table lineup_tombstones (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      deleted_at timestamptz not null,
      primary key (user_id, id)
    );

    create table accepted_edits (
      user_id uuid not null references users on delete cascade,
      key text not null,
      accepted_at timestamptz not null,
      primary key (user_id, key)
    );

    create table optimizer_runs (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      base_lineup_id uuid,
      objective text not null,
      force_in text[] not null,
      force_out text[] not null,
      max_changes integer not null,
      result_lineup jsonb not null,
      created_at timestamptz not null
    );
    create index on optimizer_runs (user_id);
  `.execute(db);
}
