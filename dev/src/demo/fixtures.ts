import { TZDate } from '@date-fns/tz';
import { range, sortBy } from 'es-toolkit';
import type { Chance } from './chance';
import type { Club } from './clubs';

export const ROUNDS = 38;

/** A fortnight holds a double week of two-day rounds, then one round of three days. */
const FORTNIGHT = [
  { firstDay: 0, days: 2 },
  { firstDay: 2, days: 2 },
  { firstDay: 8, days: 3 },
];

/** Local tip-off times, in minutes after 18:00. */
const TIP_OFFS = [0, 45, 60, 120, 135, 150, 165];

export interface Fixture {
  id: string;
  round: number;
  tipOff: number;
  home: Club;
  away: Club;
}

/** Pins the calendar: `round` starts on `day` (YYYY-MM-DD) in `timeZone`. */
interface Anchor {
  round: number;
  day: string;
  timeZone: string;
}

function daysOf(round: number): number[] {
  const { firstDay, days } = FORTNIGHT[(round - 1) % FORTNIGHT.length]!;
  const start = 14 * Math.floor((round - 1) / FORTNIGHT.length) + firstDay;
  return range(start, start + days);
}

/** The circle method: one club stays put and the others turn. The second half swaps the venues. */
function pairings(clubs: Club[], round: number): [home: Club, away: Club][] {
  const turn = (round - 1) % (ROUNDS / 2);
  const circle = clubs.length - 1;
  return range(clubs.length / 2).map((step) => {
    const one = clubs[(turn + step) % circle]!;
    const other = clubs[step === 0 ? circle : (turn - step + circle) % circle]!;
    const hostsFirst = (step === 0 ? turn : step) % 2 === 0;
    return hostsFirst === round <= ROUNDS / 2 ? [one, other] : [other, one];
  });
}

/** Every game of the season, by tip-off. */
export function drawFixtures(chance: Chance, clubs: Club[], anchor: Anchor): Fixture[] {
  const [year = NaN, month = NaN, date = NaN] = anchor.day.split('-').map(Number);
  const firstDate = date - daysOf(anchor.round)[0]!;
  const seeded = chance.shuffled(clubs);
  const games = range(1, ROUNDS + 1).flatMap((round) => {
    const evenings = daysOf(round).map((day) =>
      new TZDate(year, month - 1, firstDate + day, 18, anchor.timeZone).getTime(),
    );
    return chance.shuffled(pairings(seeded, round)).map(([home, away], index) => {
      const tipOff = evenings[index % evenings.length]! + chance.pick(TIP_OFFS) * 60_000;
      return { round, tipOff, home, away };
    });
  });
  return sortBy(games, ['tipOff']).map((game, index) => ({ id: `g_${1001 + index}`, ...game }));
}
