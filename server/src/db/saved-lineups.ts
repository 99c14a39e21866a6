import type { SavedLineup } from '@fba/core/api/lineups';
import { toCredits } from '@fba/core/rules/money';
import { roundId } from '@fba/core/rules/rounds';
import { sql } from 'kysely';
import type { Database, Tables } from './connection';

type LineupJson = Omit<Tables['lineups'], 'userId' | 'updatedAt'> & { updatedAt: string };

/** Lists each field: on Node 20, spreading an object and adding keys is many times slower. */
function toSavedLineup(row: LineupJson): SavedLineup {
  const lineup: SavedLineup = {
    id: row.id,
    roundId: roundId(row.seasonId, row.round),
    kind: row.kind,
    name: row.name,
    state: row.state,
    playerIds: row.playerIds,
    coachId: row.coachId,
    captainId: row.captainId,
    benchIds: row.benchIds,
    sixthManId: row.sixthManId,
    sortOrder: row.sortOrder,
    updatedAt: row.updatedAt,
  };
  if (row.bankTenths !== null) lineup.bank = toCredits(row.bankTenths);
  return lineup;
}

/** A manager's drafts and recorded teams: of the season `seasonId`, or of all seasons without it. */
export async function loadSavedLineups(
  db: Database,
  userId: string,
  seasonId?: string,
): Promise<SavedLineup[]> {
  // One JSON value, because JSON.parse is far faster than pg's parsers for rows and arrays.
  const { rows } = await sql<{ lineups: LineupJson[] | null }>`
    select json_agg(lineup order by round, "sortOrder", id) as lineups
    from (
      select id, season_id as "seasonId", round, kind, name, state, player_ids as "playerIds",
        coach_id as "coachId", captain_id as "captainId", bench_ids as "benchIds",
        sixth_man_id as "sixthManId", bank_tenths as "bankTenths", sort_order as "sortOrder",
        to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
      from lineups
      where user_id = ${userId} and season_id = coalesce(${seasonId ?? null}, season_id)
    ) as lineup
  `.execute(db);
  return (rows[0]?.lineups ?? []).map(toSavedLineup);
}
