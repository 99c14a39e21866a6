import type { Round } from '../api/league';

export const roundId = (seasonId: string, number: number): string => `${seasonId}-r${number}`;

/** The server's word, or the clock's when the round was fetched before its deadline. */
export const hasStarted = (round: Round, now: number): boolean =>
  round.state !== 'upcoming' || now >= Date.parse(round.deadline);

/** The round that drafts are for. There is none once the season's last deadline has passed. */
export const openRound = (rounds: readonly Round[], now: number): Round | undefined =>
  rounds.find((round) => !hasStarted(round, now));

export const lastStartedRound = (rounds: readonly Round[], now: number): Round | undefined =>
  rounds.filter((round) => hasStarted(round, now)).at(-1);

export const lastProcessedRound = (rounds: readonly Round[]): Round | undefined =>
  rounds.filter((round) => round.state === 'processed').at(-1);

export const projectionsPending = (round: number): string =>
  `Projections arrive after round ${round - 1} is processed`;
