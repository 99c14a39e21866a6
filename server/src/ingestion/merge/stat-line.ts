import type { SeasonRules } from '@fba/core/api/league';
import { roundPoints } from '@fba/core/rules/scoring';
import type { StatLine } from '../../season/data';
import { STATISTICS } from '../read/kinds';
import type { Entry } from '../read/sheet';

type Statistic = (typeof STATISTICS)[number];

const sumOf = (a: number | undefined, b: number | undefined): number | undefined =>
  a === undefined || b === undefined ? undefined : a + b;

function statisticOf(entry: Entry, name: Statistic): number | undefined {
  if (entry[name] !== undefined) return entry[name];
  if (name === 'rebounds') return sumOf(entry.offensiveRebounds, entry.defensiveRebounds);
  if (name === 'fieldGoalsMade') return sumOf(entry.twosMade, entry.threesMade);
  if (name === 'fieldGoalsAttempted') return sumOf(entry.twosAttempted, entry.threesAttempted);
  return undefined;
}

/** Whether a row shows that he played, or that he didn't. Undefined if it doesn't tell. */
export function showsPlay({ pricing }: SeasonRules, entry: Entry): boolean | undefined {
  const { minutes, gamesPlayed, fantasyPoints, priceChange = 0 } = entry;
  if (minutes === 'did not play' || gamesPlayed === 0) return false;
  if (
    minutes ||
    gamesPlayed ||
    fantasyPoints ||
    STATISTICS.some((name) => statisticOf(entry, name))
  )
    return true;
  // A game without points costs more of his price than an absence does.
  if (priceChange < -pricing.absenceDrop) return true;
  return minutes === 0 ? false : undefined;
}

export type LineKey = Pick<StatLine, 'round' | 'playerId' | 'gameId' | 'teamId'>;

/**
 * A stored line with a row's fields laid over it. `rounded` says that the row's file gives whole
 * minutes, which then don't replace exact ones. No rounding to 0 undoes a few seconds on court.
 */
export function mergedLine(
  rules: SeasonRules,
  key: LineKey,
  entry: Entry,
  stored: StatLine | undefined,
  rounded: boolean,
): StatLine {
  const given = entry.minutes === 'did not play' ? 0 : entry.minutes;
  const exact = stored?.played ? stored.minutes : null;
  const isRounding =
    typeof entry.minutes === 'number' &&
    entry.gamesPlayed !== 0 &&
    exact !== null &&
    (rounded || given === 0) &&
    Math.abs(exact - entry.minutes) < 1;
  const played = isRounding || (showsPlay(rules, entry) ?? stored?.played ?? false);
  // What was known of an absence says nothing of a game, nor the other way round.
  const known = stored?.played === played ? stored : undefined;
  const line = {
    ...key,
    played,
    starter: entry.starter ?? known?.starter ?? null,
    minutes: isRounding ? exact : (given ?? known?.minutes ?? null),
    fantasyPoints: played ? roundPoints(entry.fantasyPoints ?? known?.fantasyPoints ?? 0) : 0,
    pointsStated: played && (entry.fantasyPoints !== undefined || Boolean(known?.pointsStated)),
  } as StatLine;
  for (const name of STATISTICS) line[name] = statisticOf(entry, name) ?? known?.[name] ?? null;
  return line;
}
