import type { SavedLineup, Selection } from '@fba/core/api/lineups';
import type { Almanac } from '@fba/core/rules/almanac';
import { brokenRules, brokenTradeLimit } from '@fba/core/rules/lineup';
import { lineupPoints } from '@fba/core/rules/scoring';
import { getStanding } from '@fba/core/rules/timeline';
import type { Eve } from './eve';
import type { Manager } from './managers';

export interface PlayedRound {
  round: number;
  /** In tenths. */
  budget: number;
  /** The team as it went into each game day. */
  teams: Selection[];
  points: number;
  pointsWithoutMoves: number;
  plannedGain: number;
}

/** Plays these rounds from an empty court and the season's budget. Throws on an illegal team. */
export function playRounds(
  almanac: Almanac,
  eves: readonly Eve[],
  manager: Manager,
): PlayedRound[] {
  const recorded: SavedLineup[] = [];
  return eves.map((eve) => {
    const { id: roundId, number, deadline, gameDays } = eve.round;
    const standing = getStanding(almanac, recorded, Date.parse(deadline), number);
    const { picked, fielded, plannedGain } = manager.pick(standing, eve);

    let team = fielded;
    const teams = [team];
    for (const day of gameDays.slice(1)) {
      const played = team.playerIds.filter((id) => (eve.forecast.get(id)?.gameDay ?? day) < day);
      const scores = new Map(played.map((id) => [id, almanac.score(id, number)?.points ?? 0]));
      team = manager.move(standing, eve, team, scores);
      teams.push(team);
    }

    const broken = brokenRules(standing, team)[0] ?? brokenTradeLimit(standing, team);
    if (broken) throw new Error(`Round ${number}’s team is illegal. ${broken.message}`);
    recorded.push({
      ...team,
      id: roundId,
      roundId,
      kind: 'fielded',
      name: '',
      state: 'saved',
      sortOrder: 0,
      updatedAt: deadline,
    });
    const pointsOf = (selection: Selection): number =>
      lineupPoints(standing.rules, selection, (id) => almanac.score(id, number));
    return {
      round: number,
      budget: standing.budget,
      teams,
      points: pointsOf(team),
      pointsWithoutMoves: pointsOf(picked),
      plannedGain,
    };
  });
}
