import type { Player } from '@fba/core/api/league';
import { careersOf, clubAt, coachesInCharge, rowsById, type Career } from '../season/clubs';
import type { CoachRow, PlayerRow, SeasonData } from '../season/data';
import { injuriesAt } from '../season/round-state';

/** A player or coach as he was known on the eve of a round. */
export interface RosterEntry<Member extends CoachRow = CoachRow> {
  member: Member;
  teamId: string;
  /** Null while he is not on the market. */
  priceTenths: number | null;
  /** False once he has left the league, and for a coach who is not in charge. */
  isActive: boolean;
  /** Null while the season has no injury list. */
  injuryStatus: Player['injuryStatus'] | null;
}

export interface Rosters {
  listPlayers(round: number): RosterEntry<PlayerRow>[];
  listCoaches(round: number): RosterEntry[];
}

/** `careersOf` for a season without prices, faster for skipping the players who never moved. */
function getUnpricedCareers(season: SeasonData): Map<string, Career> {
  const latestClubs = new Map(season.players.map((player) => [player.id, player.teamId]));
  const transferredIds = new Set(
    season.statLines
      .filter((line) => line.teamId !== latestClubs.get(line.playerId))
      .map((line) => line.playerId),
  );
  const statLines = season.statLines.filter((line) => transferredIds.has(line.playerId));
  return careersOf({ ...season, statLines });
}

/** The first round with a stat line by player id, without moved games. */
function getFirstSquadRounds({ games, statLines }: SeasonData): Map<string, number> {
  const movedGameIds = new Set<string | null>(
    games.filter((game) => game.status === 'moved').map((game) => game.id),
  );
  const firstRounds = new Map<string, number>();
  for (const { playerId, gameId, round } of statLines) {
    if (!firstRounds.has(playerId) && !movedGameIds.has(gameId)) firstRounds.set(playerId, round);
  }
  return firstRounds;
}

export function createRosters(season: SeasonData): Rosters {
  const careers = season.prices.length > 0 ? careersOf(season) : getUnpricedCareers(season);
  const prices = rowsById(season.prices, (price) => price.entityId);
  const firstPricedRound = season.prices[0]?.round ?? Infinity;
  const firstListedRound = season.injuryLists[0]?.round ?? Infinity;
  const firstSquadRounds = getFirstSquadRounds(season);

  function createEntry<Member extends CoachRow>(
    member: Member,
    round: number,
    injuryStatus: RosterEntry['injuryStatus'],
  ): RosterEntry<Member> {
    const price = prices.get(member.id)?.findLast((row) => row.round <= round);
    const teamId = price?.round === round ? price.teamId : clubAt(careers.get(member.id), round);
    return {
      member,
      teamId: teamId ?? member.teamId,
      priceTenths: price?.tenths ?? null,
      isActive: round <= (member.leftAfterRound ?? Infinity),
      injuryStatus,
    };
  }

  return {
    listPlayers(round) {
      const statuses = new Map(injuriesAt(season, round).map((row) => [row.playerId, row.status]));
      const defaultStatus = round >= firstListedRound ? 'fit' : null;
      // Once there is a market, a player with neither a price nor a game is a later signing.
      const hasJoined = ({ member, priceTenths }: RosterEntry): boolean =>
        round < firstPricedRound ||
        priceTenths !== null ||
        (firstSquadRounds.get(member.id) ?? Infinity) < round;
      return season.players
        .map((player) => createEntry(player, round, statuses.get(player.id) ?? defaultStatus))
        .filter(hasJoined);
    },

    listCoaches(round) {
      const coachIds = new Set(coachesInCharge(season, careers, round).values());
      return season.coaches
        .map((coach) => ({ ...createEntry(coach, round, null), isActive: coachIds.has(coach.id) }))
        .filter(({ isActive, priceTenths }) => isActive || priceTenths !== null);
    },
  };
}
