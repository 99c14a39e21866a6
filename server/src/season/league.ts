import type { Coach, History, League, MemberHistory, Player, Team } from '@fba/core/api/league';
import { toCredits, toTenths } from '@fba/core/rules/money';
import { roundId } from '@fba/core/rules/rounds';
import { roundPoints } from '@fba/core/rules/scoring';
import { mean } from 'es-toolkit';
import { coachesInCharge } from './clubs';
import type { CoachRow, GameRow, SeasonData } from './data';
import { injuriesAt, roundState } from './round-state';

/** For clubs whose file gives no colour, handed out in the order of their ids. */
const SPARE_COLORS = [
  '#5B6478',
  '#B5306B',
  '#1F4FA8',
  '#A67C2E',
  '#D93A3A',
  '#2F8FD6',
  '#7B61E8',
  '#C2410C',
  '#9F1D35',
  '#E0527A',
  '#B91C1C',
  '#E07B1A',
  '#1E9E5A',
  '#2B303B',
  '#4B3FA6',
  '#E2483D',
  '#E3B505',
  '#16357A',
  '#0F8B8D',
  '#166534',
] as const;

function formOf({ log }: MemberHistory): Player['stats'] {
  const scores = log.map((row) => row[10]);
  return {
    games: scores.length,
    average: scores.length > 0 ? roundPoints(mean(scores)) : null,
    lastFive: scores.slice(-5),
  };
}

function recordOf(games: [GameRow | undefined, teamId: string][]): Pick<Team, 'wins' | 'losses'> {
  const record = { wins: 0, losses: 0 };
  for (const [game, teamId] of games) {
    if (!game || game.homeScore === null || game.awayScore === null) continue;
    if (teamId !== game.homeTeamId && teamId !== game.awayTeamId) continue;
    const won = game.homeScore > game.awayScore === (teamId === game.homeTeamId);
    record[won ? 'wins' : 'losses'] += 1;
  }
  return record;
}

/** The season as everyone may see it at one moment. */
export function publishLeague(
  season: SeasonData,
  history: History,
  current: number,
  now: number,
): League {
  const { rules } = season;
  const histories = new Map(history.members.map((member) => [member.id, member]));
  const games = new Map(season.games.map((game) => [game.id, game]));
  const injuries = new Map(injuriesAt(season, current).map((entry) => [entry.playerId, entry]));
  const lastPriced = Math.min(current, season.prices.at(-1)?.round ?? 1);
  // A few early prices for a later round, such as a signing's, must not hide everyone else's move.
  const lastProcessed = season.rounds.findLast((round) => round.processed)?.number ?? 1;
  const movedSince = Math.min(lastPriced - 1, lastProcessed);

  const memberOf = (row: CoachRow, { prices }: MemberHistory): Omit<Coach, 'stats'> => {
    const price = prices.at(-1) ?? null;
    const before = prices[movedSince - 1] ?? price;
    const priceChange = toCredits(toTenths(price ?? 0) - toTenths(before ?? 0));
    const { id, name, teamId, leftAfterRound } = row;
    return { id, name, teamId, leftAfterRound, price, priceChange };
  };

  const players = season.players.flatMap((row): Player[] => {
    const past = histories.get(row.id);
    if (!past || !row.position) return [];
    const injury = injuries.get(row.id);
    return [
      {
        ...memberOf(row, past),
        position: row.position,
        injuryStatus: injury?.status ?? 'fit',
        injuryNote: injury?.note ?? null,
        stats: formOf(past),
      },
    ];
  });

  const coaches = season.coaches.flatMap((row): Coach[] => {
    const past = histories.get(row.id);
    if (!past) return [];
    const record = recordOf(past.log.map(([, id, teamId]) => [games.get(id ?? ''), teamId]));
    return [{ ...memberOf(row, past), stats: { ...formOf(past), ...record } }];
  });

  const careers = new Map(history.members.map((member) => [member.id, member.clubs]));
  const inCharge = coachesInCharge(season, careers, current);
  return {
    season: { ...rules, currentRound: current },
    rounds: season.rounds.map((round) => ({
      id: roundId(rules.id, round.number),
      seasonId: rules.id,
      number: round.number,
      deadline: round.deadline.toISOString(),
      gameDays: round.gameDays,
      state: roundState(round, now),
    })),
    teams: season.teams.map((team, index) => ({
      ...team,
      color: team.color ?? SPARE_COLORS[index % SPARE_COLORS.length] ?? SPARE_COLORS[0],
      coachId: inCharge.get(team.id) ?? null,
      ...recordOf(season.games.map((game) => [game, team.id])),
    })),
    coaches,
    players,
    games: season.games
      .toSorted((a, b) => Number(a.tipOff) - Number(b.tipOff))
      .map((game) => ({ ...game, tipOff: game.tipOff.toISOString() })),
    sample: false,
    pricesAt: season.pricesAt?.toISOString() ?? null,
    injuriesAt: season.injuriesAt?.toISOString() ?? null,
  };
}
