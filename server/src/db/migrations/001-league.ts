import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Sorts by code point, as JavaScript does, whatever the database's locale.
    create domain identifier as text collate "C";

    create table seasons (
      id text primary key,
      rules jsonb not null,
      prices_at timestamptz,
      injuries_at timestamptz
    );

    create table rounds (
      season_id text not null references seasons on delete cascade,
      number integer not null,
      deadline timestamptz not null,
      deadline_stated boolean not null,
      game_days text[] not null,
      ends_at timestamptz not null,
      scores_attempted boolean not null,
      processed boolean not null,
      primary key (season_id, number)
    );

    create table teams (
      season_id text not null references seasons on delete cascade,
      id identifier not null,
      name text not null,
      short_name text not null,
      color text,
      primary key (season_id, id)
    );

    create table coaches (
      season_id text not null references seasons on delete cascade,
      id identifier not null,
      name text not null,
      team_id identifier not null,
      club_since integer,
      left_after_round integer,
      primary key (season_id, id),
      foreign key (season_id, team_id) references teams
    );

    create table players (
      season_id text not null references seasons on delete cascade,
      id identifier not null,
      name text not null,
      team_id identifier not null,
      position text check (position in ('guard', 'forward', 'center')),
      club_since integer,
      left_after_round integer,
      primary key (season_id, id),
      foreign key (season_id, team_id) references teams
    );

    create table games (
      season_id text not null references seasons on delete cascade,
      id identifier not null,
      round integer not null,
      tip_off timestamptz not null,
      game_day text,
      home_team_id identifier not null,
      away_team_id identifier not null,
      home_score integer,
      away_score integer,
      overtimes integer not null,
      status text not null check (status in ('scheduled', 'moved', 'cancelled')),
      primary key (season_id, id),
      foreign key (season_id, home_team_id) references teams,
      foreign key (season_id, away_team_id) references teams
    );

    create table stat_lines (
      season_id text not null references seasons on delete cascade,
      round integer not null,
      player_id identifier not null,
      game_id identifier,
      team_id identifier not null,
      played boolean not null,
      starter boolean,
      minutes double precision,
      points integer,
      rebounds integer,
      assists integer,
      steals integer,
      blocks integer,
      turnovers integer,
      field_goals_made integer,
      field_goals_attempted integer,
      threes_made integer,
      threes_attempted integer,
      free_throws_made integer,
      free_throws_attempted integer,
      fouls_drawn integer,
      fouls_committed integer,
      blocks_against integer,
      fantasy_points double precision not null,
      points_stated boolean not null,
      primary key (season_id, round, player_id, team_id),
      foreign key (season_id, player_id) references players
    );

    create table scores (
      season_id text not null references seasons on delete cascade,
      round integer not null,
      entity_id identifier not null,
      points double precision not null,
      moved boolean not null,
      primary key (season_id, round, entity_id)
    );

    create table prices (
      season_id text not null references seasons on delete cascade,
      round integer not null,
      entity_id identifier not null,
      team_id identifier not null,
      tenths integer not null,
      primary key (season_id, round, entity_id)
    );

    create table injury_lists (
      season_id text not null references seasons on delete cascade,
      round integer not null,
      entries jsonb not null,
      primary key (season_id, round)
    );

    create table aliases (
      season_id text not null references seasons on delete cascade,
      alias identifier not null,
      team_id identifier not null,
      target_id identifier not null,
      primary key (season_id, alias, team_id)
    );

    create table import_runs (
      id integer primary key generated always as identity,
      started_at timestamptz not null,
      files text[] not null,
      outcome text not null check (outcome in ('unfinished', 'imported', 'unchanged', 'failed')),
      report text
    );

    create table data_version (version integer not null);
    insert into data_version values (0);
  `.execute(db);
}
