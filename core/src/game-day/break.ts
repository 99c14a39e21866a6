import { memoize } from 'es-toolkit';
import { playedBefore, signature, type Court } from './court';
import { createFiller, type Fill } from './fill';
import { countPositions, type Counts, type Member, type Roster } from './roster';
import type { Worth } from './worth';

/** How many starters who have played stay, with the best fill for each case of who else does. */
interface Option {
  guards: number;
  forwards: number;
  centers: number;
  counts: Counts;
  neither: Fill;
  withSixthMan: Fill;
  withCaptain: Fill;
  withBoth: Fill;
}

/** What can be done with one court in one break, for any scores (listed by member). */
export interface Choice {
  /** What the best court's roles are worth; minus infinity if no court is legal. */
  bestWorth(scores: readonly number[]): number;
  bestCourt(scores: readonly number[]): Court | undefined;
}

export interface Break {
  worth: Worth;
  choiceFor(court: Court): Choice;
}

/** Best score first. For so few, an insertion sort is far quicker on a phone than `sort`. */
function rankByScore(line: Member[], scores: readonly number[]): void {
  for (let next = 1; next < line.length; next++) {
    const member = line[next]!;
    let at = next;
    for (; at > 0 && scores[line[at - 1]!.index]! < scores[member.index]!; at--) {
      line[at] = line[at - 1]!;
    }
    line[at] = member;
  }
}

function createChoice(roster: Roster, worth: Worth, played: Court, options: Option[]): Choice {
  const { placeWeight, armbandWeight } = roster;
  const { ofPlace, ofArmband } = worth;
  const { sixthMan, captain } = played;
  const lines: Member[][] = [[], [], []];
  for (const starter of played.starters) lines[starter.position]!.push(starter);
  /** For each position, cell `n` is the worth of keeping its best `n`. */
  const sums = [[0], [0], [0]] as [number[], number[], number[]];
  /** Cell `n` is what keeping the captain adds when `n` of his position stay. */
  const captaincy = new Array<number>(played.starters.length + 1).fill(-Infinity);
  let chosen: Option | undefined;
  let chosenFill: Fill | undefined;

  function bestWorth(scores: readonly number[]): number {
    for (let position = 0; position < lines.length; position++) {
      const line = lines[position]!;
      const sum = sums[position]!;
      if (line.length > 1) rankByScore(line, scores);
      for (let n = 0; n < line.length; n++) {
        sum[n + 1] = sum[n]! + placeWeight * ofPlace(scores[line[n]!.index]!);
      }
    }
    const led = captain ? captain.position : 0;
    if (captain) {
      const score = scores[captain.index]!;
      const place = placeWeight * ofPlace(score);
      const bonus = armbandWeight * ofArmband(captain.moved ? 0 : score);
      const sum = sums[led]!;
      // If he is not among the best n, he takes the place of the last of them.
      for (let n = 1; n < sum.length; n++) {
        captaincy[n] = bonus + Math.min(0, sum[n - 1]! + place - sum[n]!);
      }
    }
    const sixth = sixthMan ? placeWeight * ofPlace(scores[sixthMan.index]!) : -Infinity;
    const { 0: guards, 1: forwards, 2: centers } = sums;

    let best = -Infinity;
    for (let n = options.length - 1; n >= 0; n--) {
      const option = options[n]!;
      const { withSixthMan, withCaptain, withBoth } = option;
      const armband = captaincy[option.counts[led]!]!;
      let fill = option.neither;
      let total = fill.worth;
      if (withSixthMan.worth + sixth >= total) {
        fill = withSixthMan;
        total = fill.worth + sixth;
      }
      if (withCaptain.worth + armband >= total) {
        fill = withCaptain;
        total = fill.worth + armband;
      }
      if (withBoth.worth + sixth + armband >= total) {
        fill = withBoth;
        total = fill.worth + sixth + armband;
      }
      total += guards[option.guards]! + forwards[option.forwards]! + centers[option.centers]!;
      if (total > best) {
        best = total;
        chosen = option;
        chosenFill = fill;
      }
    }
    return best;
  }

  function bestCourt(scores: readonly number[]): Court | undefined {
    bestWorth(scores);
    if (!chosen || !chosenFill) return undefined;
    const leader = chosenFill.captain ? undefined : captain;
    const starters = chosenFill.starters.slice();
    if (leader) starters.push(leader);
    for (let position = 0; position < lines.length; position++) {
      const line = lines[position]!;
      let open = chosen.counts[position]! - (leader?.position === position ? 1 : 0);
      for (let rank = 0; open > 0; rank++) {
        if (line[rank] === leader) continue;
        starters.push(line[rank]!);
        open--;
      }
    }
    return {
      starters,
      sixthMan: chosenFill.sixthMan ?? sixthMan,
      captain: chosenFill.captain ?? captain,
    };
  }

  return { bestWorth, bestCourt };
}

/**
 * The break before a game day: it finds the legal court of the greatest worth, exactly.
 *
 * Of the starters who have played, those who stay are the best of their positions, or the captain.
 * So only their number is to be chosen, and the best fill for each number is worked out once,
 * whatever the scores. A plan asks for hundreds of choices on an engine with no JIT, which is why
 * the loops above are plain.
 */
export function createBreak(roster: Roster, worth: Worth): Break {
  const bestFill = createFiller(roster, worth);
  const base = roster.members.length + 1;
  const byCounts = {
    getCacheKey: (counts: Counts) => (counts[0] * base + counts[1]) * base + counts[2],
  };

  const optionFor = memoize(
    (counts: Counts): Option => ({
      guards: counts[0],
      forwards: counts[1],
      centers: counts[2],
      counts,
      neither: bestFill(counts, false, false),
      withSixthMan: bestFill(counts, true, false),
      withCaptain: bestFill(counts, false, true),
      withBoth: bestFill(counts, true, true),
    }),
    byCounts,
  );

  const optionsUpTo = memoize((most: Counts): Option[] => {
    const options: Option[] = [];
    for (let guards = 0; guards <= most[0]; guards++) {
      for (let forwards = 0; forwards <= most[1]; forwards++) {
        for (let centers = 0; centers <= most[2]; centers++) {
          const option = optionFor([guards, forwards, centers]);
          if (option.withBoth.worth > -Infinity) options.push(option);
        }
      }
    }
    return options;
  }, byCounts);

  const choiceFor = (court: Court): Choice => {
    const played = playedBefore(court, worth.day);
    return createChoice(roster, worth, played, optionsUpTo(countPositions(played.starters)));
  };
  const byRoles = { getCacheKey: (court: Court) => signature(court, worth.day) };
  return { worth, choiceFor: memoize(choiceFor, byRoles) };
}
