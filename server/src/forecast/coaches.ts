import type { CoachAnalytics, Projection } from '@fba/core/api/forecasts';
import type { SeasonRules } from '@fba/core/api/league';
import { roundTo } from '@fba/core/rounding';
import { sortBy, sumBy } from 'es-toolkit';
import { errorFunction } from 'simple-statistics';
import { AVERAGE_CLUB, getMarginInput, type ClubRatings } from './club-states';
import { RANGE } from './distribution';
import { MARGIN_STD_DEV, type Venue } from './equations';
import { createBaseProjection, estimatePrice, getVenueLabel, toReasons } from './projection';
import { rateDifficulty, rateRisk } from './ratings';
import type { RosterEntry } from './rosters';
import { findFixture, NO_FIXTURE, type Fixture, type RoundContext } from './round-context';

type Band = CoachAnalytics['bands'][number];

/** The probability of winning by more than `margin`. Margins are whole numbers, and never 0. */
function getChanceAbove(margin: number, expectedMargin: number): number {
  if (margin === Infinity) return 0;
  const threshold = margin === 0 ? 0 : margin + 0.5;
  return (1 - errorFunction((threshold - expectedMargin) / (MARGIN_STD_DEV * Math.SQRT2))) / 2;
}

/** The season's scoring bands with their chances, from the biggest win to the biggest loss. */
export function listBands({ coachPoints }: SeasonRules, expectedMargin: number): Band[] {
  const wins: Band[] = [];
  const losses: Band[] = [];
  let lowerBound = 0;
  for (const { upToMargin = Infinity, win, loss } of coachPoints) {
    const margins =
      upToMargin === Infinity ? `${lowerBound + 1}+` : `${lowerBound + 1}–${upToMargin}`;
    const getChance = (mean: number): number =>
      getChanceAbove(lowerBound, mean) - getChanceAbove(upToMargin, mean);
    wins.unshift({ label: `Win by ${margins}`, points: win, chance: getChance(expectedMargin) });
    losses.push({ label: `Lose by ${margins}`, points: loss, chance: getChance(-expectedMargin) });
    lowerBound = upToMargin;
  }
  return [...wins, ...losses];
}

const getMeanPoints = (bands: Band[]): number =>
  sumBy(bands, ({ points, chance }) => points * chance);

function getBandQuantile(bands: Band[], probability: number): number {
  let cumulativeChance = 0;
  for (const { points, chance } of sortBy(bands, ['points'])) {
    cumulativeChance += chance;
    if (cumulativeChance >= probability) return points;
  }
  return Math.max(...bands.map(({ points }) => points));
}

export const findCoachFixture = (
  context: RoundContext,
  { isActive, teamId }: RosterEntry,
): Fixture => (isActive ? findFixture(context, teamId, context.round.number) : NO_FIXTURE);

/** A null `opponent` stands for an average club. */
export function predictMargin(
  { model, clubs }: RoundContext,
  teamId: string,
  opponent: ClubRatings | null,
  venue: Venue,
): number {
  const club = clubs.get(teamId) ?? AVERAGE_CLUB;
  return model.margin.predictMean(getMarginInput(club, opponent ?? AVERAGE_CLUB, venue));
}

export function projectCoach(context: RoundContext, entry: RosterEntry): Projection {
  const { rules } = context.season;
  const fixture = findCoachFixture(context, entry);
  const base = createBaseProjection(context, entry, 'coach', fixture);
  if (fixture.status !== 'scheduled') return base;

  const getPointsAgainstAverage = (venue: Venue): number =>
    getMeanPoints(listBands(rules, predictMargin(context, entry.teamId, null, venue)));
  const expectedMargin = predictMargin(context, entry.teamId, fixture.opponent, fixture.venue);
  const bands = listBands(rules, expectedMargin);
  const mean = getMeanPoints(bands);
  const variance = sumBy(bands, ({ points, chance }) => chance * (points - mean) ** 2);
  const expectedPoints = roundTo(mean, 1);
  const stdDev = roundTo(Math.sqrt(variance), 1);
  return {
    ...base,
    expectedPoints,
    stdDev,
    matchupDifficulty: rateDifficulty(expectedMargin, 'margin'),
    riskRating: rateRisk(expectedPoints, stdDev),
    playProbability: 1,
    pointsIfPlays: expectedPoints,
    stdDevIfPlays: stdDev,
    low: getBandQuantile(bands, RANGE.low),
    high: getBandQuantile(bands, RANGE.high),
    priceEstimate: estimatePrice(rules, 'coach', entry.priceTenths, bands),
    reasons: toReasons([
      { label: 'His club against an average side', total: getPointsAgainstAverage(0) },
      { label: getVenueLabel(fixture), total: getPointsAgainstAverage(fixture.venue) },
      { label: `Facing ${fixture.opponent?.name ?? 'this opponent'}`, total: mean },
    ]),
  };
}
