import { formatCount } from '@fba/core/format-count';
import { toTenths } from '@fba/core/rules/money';
import type { PriceRow } from '../../season/data';
import { ignoreColumn, noteRound, placeOf, type Entry, type Sheet } from '../read/sheet';
import { formatRounds, someOf, warn } from '../report';
import { clubIn, comingRound, replaceRow, type Draft, type Member } from './draft';
import { createMatcher, skip } from './matching';
import { repeatGuard } from './repeats';
import { marketRound } from './row-rounds';
import { clubOfRow } from './transfers';

export function priceAt({ prices }: Draft, { id }: Member, round: number): PriceRow | undefined {
  let latest: PriceRow | undefined;
  for (const price of prices.get(id) ?? []) {
    if (price.round <= round && price.round > (latest?.round ?? 0)) latest = price;
  }
  return latest;
}

export function setPrice(
  draft: Draft,
  member: Member,
  round: number,
  tenths: number,
  club?: string,
): PriceRow {
  const stored = draft.prices.get(member.id)?.find((price) => price.round === round);
  const current = draft.members.get(member.id) ?? member;
  const teamId = club ?? stored?.teamId ?? clubIn(draft, current, round);
  const price = { round, entityId: member.id, teamId, tenths };
  replaceRow(draft.prices, member.id, stored, price);
  return price;
}

/** A row that tells how a price moved over a round. Its plain price is the one after that round. */
export interface PriceMove {
  entry: Entry;
  member: Member;
  round: number;
}

const tenthsOf = (credits: number | undefined): number | undefined =>
  credits === undefined ? undefined : toTenths(credits);

/**
 * The official table shows the round's change beside the price of the day when it was saved. If most
 * of its prices don't follow from ours, it was saved in a later round, and only its changes count.
 */
function wasSavedLater(draft: Draft, moves: PriceMove[]): boolean {
  const off = moves.filter(({ entry: { price, priceChange }, member, round }) => {
    if (price === undefined || priceChange === undefined) return false;
    const before = priceAt(draft, member, round);
    return before?.round === round && before.tenths + toTenths(priceChange) !== toTenths(price);
  });
  return off.length >= 10 && off.length * 2 > moves.length;
}

export function mergePriceMoves(draft: Draft, sheet: Sheet, moves: PriceMove[]): void {
  const isLate = wasSavedLater(draft, moves);
  let unanchored = 0;
  for (const { entry, member, round } of moves.toSorted((a, b) => a.round - b.round)) {
    const change = tenthsOf(entry.priceChange);
    if (entry.oldPrice !== undefined) setPrice(draft, member, round, toTenths(entry.oldPrice));
    const before = priceAt(draft, member, round);
    const stepped =
      before && change !== undefined ? Math.max(1, before.tenths + change) : undefined;
    const listed = tenthsOf(entry.price);
    const after = tenthsOf(entry.newPrice) ?? (isLate ? (stepped ?? listed) : (listed ?? stepped));
    if (after === undefined) continue;
    setPrice(draft, member, round + 1, after);
    if (change !== undefined && after !== stepped && before?.round !== round)
      setPrice(draft, member, round, Math.max(1, after - change));
    if (!before && change !== undefined && listed !== undefined) unanchored += 1;
  }
  const place = placeOf(sheet, undefined, 'price');
  if (isLate)
    warn(
      draft.report,
      place,
      'These prices are of a later day, so each change was added to the stored price instead.',
    );
  else if (unanchored * 2 > moves.length)
    warn(
      draft.report,
      place,
      'With no earlier prices to check them by, these were taken for the prices just after the round.',
    );
}

/** Whether `sheet` gives the price changes over its round, rather than the prices before it. */
export const hasPriceMoves = ({ headers }: Sheet): boolean =>
  Boolean(headers.oldPrice || headers.newPrice || (headers.priceChange && !headers.price));

/** Warns of replaced prices that are not routine news: another file's, or a processed round's. */
function warnOfReplacedPrices(draft: Draft, sheet: Sheet, replacedPrices: PriceRow[]): void {
  const location = placeOf(sheet, undefined, 'price');
  const files = replacedPrices.flatMap((price) => draft.priceFiles.get(price) ?? []);
  if (files.length > 0)
    warn(
      draft.report,
      location,
      `It replaces ${formatCount(files.length, 'price')} from ${someOf([...new Set(files)])}.`,
    );

  const rounds = replacedPrices
    .map(({ round }) => round)
    .filter((round) => draft.rounds.get(round)?.processed);
  if (rounds.length > 0)
    warn(
      draft.report,
      location,
      `It replaces ${formatCount(rounds.length, 'price')} of the market before ${formatRounds([...new Set(rounds)])}, already processed. Prices saved after a round belong to the next one.`,
    );
}

export function mergePrices(draft: Draft, sheet: Sheet): void {
  const match = createMatcher(draft, sheet);
  const isRepeat = repeatGuard(draft, sheet);
  const hasMoves = hasPriceMoves(sheet);
  const roundOf = marketRound(draft, sheet, hasMoves ? undefined : comingRound(draft));
  const moves: PriceMove[] = [];
  const replacedPrices: PriceRow[] = [];
  if (!hasMoves) ignoreColumn(sheet, 'priceChange');

  for (const entry of sheet.entries) {
    const round = roundOf(entry);
    if (!round) continue;
    const found = match(entry, round);
    if ('cause' in found) {
      skip(draft, found);
      continue;
    }
    const { member } = found;
    if (isRepeat(entry, `${member.name} (${member.id}) in round ${round}`, 'playerId', 'name'))
      continue;
    noteRound(sheet, round);
    if (hasMoves) moves.push({ entry, member, round });
    else if (entry.price !== undefined) {
      const club = clubOfRow(draft, found, round, () => placeOf(sheet, entry, 'teamId'));
      const previous = priceAt(draft, member, round);
      const price = setPrice(draft, member, round, toTenths(entry.price), club);
      if (previous?.round === round && previous.tenths !== price.tenths)
        replacedPrices.push(previous);
      draft.priceFiles.set(price, sheet.summary.file);
    } else if (!entry.faulty)
      skip(draft, { place: placeOf(sheet, entry, 'price'), cause: `${member.name} has no price.` });
  }
  warnOfReplacedPrices(draft, sheet, replacedPrices);
  mergePriceMoves(draft, sheet, moves);
}
