import type { Projection } from '@fba/core/api/forecasts';
import { toCredits } from '@fba/core/rules/money';
import { nextPrice } from '@fba/core/rules/pricing';
import { roundId } from '@fba/core/rules/rounds';
import { clamp, round as roundTo } from 'es-toolkit';
import type { RoundForecast, RoundRow, SeasonData } from '../season/data';
import { injuriesAt } from '../season/round-state';
import { averageOf, scoresBefore } from './averages';

const PLAY_CHANCE = { fit: 0.95, doubtful: 0.42, out: 0 };

function forecastRound(season: SeasonData, round: RoundRow): RoundForecast {
  const { rules } = season;
  const before = scoresBefore(season, round);
  const prices = new Map(
    season.prices.filter((row) => row.round <= round.number).map((row) => [row.entityId, row]),
  );
  const injuries = new Map(injuriesAt(season, round.number).map((one) => [one.playerId, one]));
  const games = season.games.filter(
    (one) => one.round === round.number && one.status !== 'cancelled',
  );

  const projections = [...season.players, ...season.coaches].flatMap((member): Projection[] => {
    const price = prices.get(member.id);
    if (!price) return [];
    const kind = 'position' in member ? 'player' : 'coach';
    const game = games.find((one) => [one.homeTeamId, one.awayTeamId].includes(price.teamId));
    const idle =
      round.number > (member.leftAfterRound ?? Infinity) || (!game && season.games.length > 0);
    const fixture = idle ? 'none' : game?.status === 'moved' ? 'moved' : 'scheduled';
    const scores = before.get(member.id) ?? [];
    const breakEven = rules.pricing[kind].breakEven * toCredits(price.tenths);
    const ifPlays = averageOf(fixture === 'moved' ? scores : [breakEven, breakEven, ...scores]);
    const sure = fixture === 'moved' || kind === 'coach';
    const chance = idle ? 0 : sure ? 1 : PLAY_CHANCE[injuries.get(member.id)?.status ?? 'fit'];
    const expectedPoints = roundTo(chance * ifPlays, 1);
    const stdDev =
      fixture === 'scheduled' && chance > 0 ? roundTo(5 + Math.abs(ifPlays) / 4, 1) : 0;
    const next =
      fixture === 'scheduled'
        ? nextPrice(rules, kind, price.tenths, chance > 0 ? ifPlays : null)
        : price.tenths;
    return [
      {
        entityId: member.id,
        entityType: kind,
        roundId: roundId(rules.id, round.number),
        expectedPoints,
        stdDev,
        matchupDifficulty: 3,
        valueRating: clamp(Math.round((50 * expectedPoints) / breakEven), 0, 100),
        riskRating: Math.round((100 * stdDev) / (stdDev + Math.max(expectedPoints, 1))),
        gameDay: idle ? null : (game?.gameDay ?? null),
        fixture,
        playProbability: chance,
        minutes: null,
        pointsIfPlays: roundTo(ifPlays, 1),
        stdDevIfPlays: stdDev,
        low: roundTo(expectedPoints - 1.28 * stdDev, 1),
        high: roundTo(expectedPoints + 1.28 * stdDev, 1),
        priceEstimate: toCredits(next),
        scoreToRise: roundTo(breakEven, 1),
        reasons: [{ label: 'His season so far', points: expectedPoints }],
      },
    ];
  });
  return { projections, defense: [], outlooks: [], absences: [], coaches: [] };
}

/** Forecasts rounds of the last of `seasons`, each from what was known at its deadline. */
export function forecastRounds(
  seasons: SeasonData[],
  rounds: number[],
): Map<number, RoundForecast> {
  const season = seasons.at(-1);
  const wanted = season?.rounds.filter(({ number }) => rounds.includes(number)) ?? [];
  return new Map(season && wanted.map((round) => [round.number, forecastRound(season, round)]));
}
