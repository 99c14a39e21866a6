import type {
  Coach,
  Game,
  History,
  League,
  Player,
  Round,
  SeasonRules,
  Team,
} from '@fba/core/api/league';
import { createAlmanac, type Almanac } from '@fba/core/rules/almanac';
import {
  hasStarted,
  lastProcessedRound,
  lastStartedRound,
  openRound,
} from '@fba/core/rules/rounds';
import type { Slot } from '@fba/core/rules/squad';
import { sampleLeague } from '@fba/core/seed/sample-league';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { KEPT_OFFLINE } from './query-cache';
import type { Runtime } from './runtime';
import { useClock, useRuntime } from './runtime-context';

export type Member = Player | Coach;

export const slotOf = (member: Member): Slot => ('position' in member ? member.position : 'coach');

/** The season as the screens read it. */
export interface Season {
  league: League;
  rules: SeasonRules;
  almanac: Almanac;
  /** A time that stands still between two deadlines, for the rules that ask which have passed. */
  asOf: number;
  open: Round | undefined;
  lastStarted: Round | undefined;
  lastProcessed: Round | undefined;
  hasStarted(round: Round): boolean;
  member(id: string): Member | undefined;
  team(id: string): Team | undefined;
  game(teamId: string, round: number): Game | undefined;
}

interface SeasonData {
  league: League;
  history: History;
}

function indexSeason({ league, history }: SeasonData, asOf: number): Season {
  const members = new Map([...league.players, ...league.coaches].map((one) => [one.id, one]));
  const teams = new Map(league.teams.map((team) => [team.id, team]));
  const games = new Map<string, Game>();
  for (const game of league.games) {
    if (game.status === 'cancelled') continue;
    games
      .set(`${game.round} ${game.homeTeamId}`, game)
      .set(`${game.round} ${game.awayTeamId}`, game);
  }
  return {
    league,
    rules: league.season,
    almanac: createAlmanac(league, history),
    asOf,
    open: openRound(league.rounds, asOf),
    lastStarted: lastStartedRound(league.rounds, asOf),
    lastProcessed: lastProcessedRound(league.rounds),
    hasStarted: (round) => hasStarted(round, asOf),
    member: (id) => members.get(id),
    team: (id) => teams.get(id),
    game: (teamId, round) => games.get(`${round} ${teamId}`),
  };
}

const SAMPLE = sampleLeague();
const SeasonContext = createContext(indexSeason(SAMPLE, 0));

export const useSeason = (): Season => use(SeasonContext);

export function createSeasonQuery({
  session,
  device,
  clock,
}: Runtime): UseQueryOptions<SeasonData> {
  return {
    queryKey: ['season'],
    async queryFn() {
      const [league, history] = await Promise.all([
        session.call('league'),
        session.call('history'),
      ]);
      if (history.seasonId !== league.season.id)
        throw new Error('The season changed while it loaded.');
      await device.update(() => ({ lastUpdated: clock.now() }));
      return { league, history };
    },
    ...KEPT_OFFLINE,
  };
}

/** Shows `loading` until the first answer or failure; with nothing cached, a failure shows the sample. */
export function SeasonProvider({
  loading,
  children,
}: {
  loading: ReactElement;
  children: ReactNode;
}): ReactElement {
  const { data, errorUpdateCount } = useQuery(createSeasonQuery(useRuntime()));
  const loaded = data ?? SAMPLE;
  const deadline = useClock((now) =>
    loaded.league.rounds.reduce((latest, round) => {
      const time = Date.parse(round.deadline);
      return time <= now ? Math.max(latest, time) : latest;
    }, 0),
  );
  const season = useMemo(() => indexSeason(loaded, deadline), [loaded, deadline]);
  if (!data && errorUpdateCount === 0) return loading;
  return <SeasonContext value={season}>{children}</SeasonContext>;
}
