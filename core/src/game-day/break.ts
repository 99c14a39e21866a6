import { playedBefore, type Court } from './court';
import type { Counts, Member, Roster } from './roster';
import type { Worth } from './worth';

/** How many starters who have played stay, by position, and whether the sixth man and captain do. */
interface Staying {
  counts: Counts;
  sixthMan: boolean;
  captain: boolean;
}

/** The best that those yet to play make of the roles that are left. */
interface Fill extends Court {
  worth: number;
}

/** `guards` to `sixthMan` say where in the table of sums to find the worth of those who stay. */
interface Option {
  staying: Staying;
  fill: Fill;
  worth: number;
  guards: number;
  forwards: number;
  centers: number;
  sixthMan: number;
}

/** What can be done with one court in one break, for any scores (listed by member). */
export interface Choice {
  /** What the best court's roles are worth; minus infinity if no court is legal. */
  bestWorth(scores: readonly number[]): number;
  bestCourt(scores: readonly number[]): Court | undefined;
}

export type Break = (court: Court) => Choice;

function createFiller(roster: Roster, worth: Worth): (staying: Staying) => Fill | undefined {
  const { formations, hasSixthMan, placeWeight, armbandWeight } = roster;
  const { places, armbands } = worth;
  const waiting = roster.members
    .filter(({ day }) => day >= worth.day)
    .sort((a, b) => places[b.index]! - places[a.index]! || a.index - b.index);
  const outranks = (a: Member, b: Member): boolean =>
    a.position === b.position && armbands[a.index]! >= armbands[b.index]!;
  const captains = waiting.filter((one) => waiting.find((other) => outranks(other, one)) === one);

  function fill(open: Counts, needsSixthMan: boolean, captain?: Member): Fill | undefined {
    const wanted = open[0] + open[1] + open[2];
    if (captain && open[captain.position]!-- < 1) return undefined;
    const starters = captain ? [captain] : [];
    let sixthMan: Member | undefined;
    let total = captain ? places[captain.index]! : 0;
    for (let rank = 0; rank < waiting.length; rank++) {
      const member = waiting[rank]!;
      if (member === captain) continue;
      if (open[member.position]!-- > 0) starters.push(member);
      else if (needsSixthMan && !sixthMan) sixthMan = member;
      else continue;
      total += places[member.index]!;
    }
    if (starters.length < wanted || (needsSixthMan && !sixthMan)) return undefined;
    const bonus = captain ? armbandWeight * armbands[captain.index]! : 0;
    return { starters, sixthMan, captain, worth: placeWeight * total + bonus };
  }

  return ({ counts, sixthMan, captain: captainStays }) => {
    let best: Fill | undefined;
    for (const formation of formations) {
      const guards = formation[0] - counts[0];
      const forwards = formation[1] - counts[1];
      const centers = formation[2] - counts[2];
      if (guards < 0 || forwards < 0 || centers < 0) continue;
      if (guards + forwards + centers > waiting.length) continue;
      for (const captain of captainStays ? [undefined] : captains) {
        const found = fill([guards, forwards, centers], hasSixthMan && !sixthMan, captain);
        if (found && (!best || found.worth > best.worth + 1e-9)) best = found;
      }
    }
    return best;
  };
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

/** Rows of the table of sums after the positions' own: the captain's position led by him, and one cell. */
const CAPTAINS_ROW = 3;
const SIXTH_MANS_ROW = 4;

/**
 * The break before a game day: it finds the legal court of the greatest worth, exactly.
 *
 * Of the starters who have played, those who stay are the best of their positions, or the captain.
 * So only their number is to be chosen, and the best fill for each number is worked out once,
 * whatever the scores. A scenario then costs a few dozen sums.
 */
export function createBreak(roster: Roster, worth: Worth): Break {
  const { placeWeight, armbandWeight } = roster;
  const { ofPlace, ofArmband } = worth;
  const bestFill = createFiller(roster, worth);
  const width = roster.members.length + 1;
  /** Cell `n` of a row holds the worth of keeping the row's best `n`. */
  const sums = new Array<number>((SIXTH_MANS_ROW + 1) * width).fill(0);
  const fills = new Map<number, Fill | undefined>();
  const optionLists = new Map<number, Option[]>();
  const keyOf = (counts: Counts, sixthMan: boolean, captain: number): number =>
    ((counts[0] * width + counts[1]) * width + counts[2]) * 8 + (sixthMan ? 4 : 0) + captain;

  function listOptions(most: Counts, played: Court): Option[] {
    const options: Option[] = [];
    const add = (counts: Counts, sixthMan: boolean, leads = -1): void => {
      if (counts[leads] === 0) return;
      const staying = { counts, sixthMan, captain: leads >= 0 };
      const key = keyOf(counts, sixthMan, Number(staying.captain));
      if (!fills.has(key)) fills.set(key, bestFill(staying));
      const fill = fills.get(key);
      if (!fill) return;
      const cell = (position: number): number =>
        (position === leads ? CAPTAINS_ROW : position) * width + counts[position]!;
      options.push({
        staying,
        fill,
        worth: fill.worth,
        guards: cell(0),
        forwards: cell(1),
        centers: cell(2),
        sixthMan: SIXTH_MANS_ROW * width + Number(sixthMan),
      });
    };
    for (let guards = most[0]; guards >= 0; guards--) {
      for (let forwards = most[1]; forwards >= 0; forwards--) {
        for (let centers = most[2]; centers >= 0; centers--) {
          for (const sixthMan of played.sixthMan ? [true, false] : [false]) {
            if (played.captain) add([guards, forwards, centers], sixthMan, played.captain.position);
            add([guards, forwards, centers], sixthMan);
          }
        }
      }
    }
    return options;
  }

  return (court) => {
    const played = playedBefore(court, worth.day);
    const { sixthMan, captain } = played;
    const lines: Member[][] = [[], [], []];
    for (const starter of played.starters) lines[starter.position]!.push(starter);
    const most = lines.map((line) => line.length) as Counts;
    const key = keyOf(most, sixthMan !== undefined, captain?.position ?? CAPTAINS_ROW);
    const options = optionLists.get(key) ?? listOptions(most, played);
    optionLists.set(key, options);
    let chosen: Option | undefined;

    function bestWorth(scores: readonly number[]): number {
      const table = sums;
      for (let position = 0; position < lines.length; position++) {
        const line = lines[position]!;
        if (line.length > 1) rankByScore(line, scores);
        for (let n = 0, cell = position * width; n < line.length; n++, cell++) {
          table[cell + 1] = table[cell]! + placeWeight * ofPlace(scores[line[n]!.index]!);
        }
      }
      if (captain) {
        const score = scores[captain.index]!;
        const place = placeWeight * ofPlace(score);
        const bonus = armbandWeight * ofArmband(captain.moved ? 0 : score);
        const row = captain.position * width;
        for (let n = most[captain.position]!; n > 0; n--) {
          const withHim = Math.min(table[row + n]!, table[row + n - 1]! + place);
          table[CAPTAINS_ROW * width + n] = withHim + bonus;
        }
      }
      if (sixthMan) {
        table[SIXTH_MANS_ROW * width + 1] = placeWeight * ofPlace(scores[sixthMan.index]!);
      }
      let best = -Infinity;
      for (let n = 0, count = options.length; n < count; n++) {
        const option = options[n]!;
        const total =
          option.worth +
          table[option.guards]! +
          table[option.forwards]! +
          table[option.centers]! +
          table[option.sixthMan]!;
        if (total <= best) continue;
        best = total;
        chosen = option;
      }
      return best;
    }

    function bestCourt(scores: readonly number[]): Court | undefined {
      bestWorth(scores);
      if (!chosen) return undefined;
      const { staying, fill } = chosen;
      const leader = staying.captain ? captain : undefined;
      const starters = fill.starters.concat(leader ?? []);
      for (let position = 0; position < lines.length; position++) {
        const line = lines[position]!;
        let open = staying.counts[position]! - (leader?.position === position ? 1 : 0);
        for (let rank = 0; open > 0; rank++) {
          if (line[rank] === leader) continue;
          starters.push(line[rank]!);
          open--;
        }
      }
      return { starters, sixthMan: fill.sixthMan ?? sixthMan, captain: leader ?? fill.captain };
    }

    return { bestWorth, bestCourt };
  };
}
