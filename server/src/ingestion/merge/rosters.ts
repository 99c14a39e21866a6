import { foldName } from '@fba/core/names';
import { toTenths } from '@fba/core/rules/money';
import { rowsById } from '../../season/clubs';
import type { Kind } from '../read/kinds';
import { placeOf, type Sheet } from '../read/sheet';
import { fail, quote, someOf, warn } from '../report';
import { aliasKey, comingRound, isPlayer, type Draft, type Member } from './draft';
import { clubLookup, described, idLookup, missing, nameIn, skip, unknownClub } from './matching';
import { haveCommonWord, indexNames } from './names';
import { priceAt, setPrice } from './prices';
import { repeatGuard } from './repeats';
import { transfer } from './transfers';

export function mergeClubs(draft: Draft, sheet: Sheet): void {
  const findTeam = idLookup(draft.teams);
  const isRepeat = repeatGuard(draft, sheet);
  for (const entry of sheet.entries) {
    // In "ID, Team" the second column is the name.
    const id = entry.id ?? entry.teamId ?? missing(draft, sheet, entry, 'teamId', 'id');
    if (id === undefined || isRepeat(entry, id, 'teamId')) continue;
    const stored = findTeam(id);
    const given = entry.name ?? entry.teamName ?? (entry.id && entry.teamId);
    const name = given ?? stored?.name ?? missing(draft, sheet, entry, 'name');
    if (name === undefined) continue;
    draft.teams.set(stored?.id ?? id, {
      id: stored?.id ?? id,
      name,
      shortName: entry.shortName ?? stored?.shortName ?? id,
      color: entry.color ?? stored?.color ?? null,
    });
  }
  const codes = [...draft.teams.values()].flatMap(({ id, shortName }) =>
    [...new Set([id, shortName].map(foldName))].map((code) => ({ id, code })),
  );
  for (const [code, clubs] of rowsById(codes, (one) => one.code)) {
    if (clubs.length > 1)
      fail(
        draft.report,
        placeOf(sheet, undefined, 'shortName'),
        `${clubs.map(({ id }) => id).join(' and ')} share the code ${quote(code.toUpperCase())}.`,
      );
  }
}

/** "Surname, First" becomes "First Surname". */
const firstNameFirst = (name: string): string =>
  name.replace(/^([^,]+), (?!(?:jr|sr|ii|iii|iv)\b)([^,]+)$/i, '$2 $1');

/** Returns a function that finds the active member of `kind` who has a new member's name and club. */
function createDuplicateFinder(
  { members }: Draft,
  kind: Kind,
): (member: Member) => Member | undefined {
  const index = indexNames(
    [...members.values()].filter((member) => isPlayer(member) === (kind === 'players')),
  );
  return ({ name, teamId }) =>
    index
      .byFullName(name)
      .flatMap((id) => members.get(id) ?? [])
      .find((other) => other.teamId === teamId && other.leftAfterRound === null);
}

/** Adds and updates players or coaches. Nobody is removed by being left out. */
export function mergeRoster(draft: Draft, sheet: Sheet, isNewSeason: boolean): void {
  const findMember = idLookup(draft.members);
  const findClub = clubLookup(draft);
  const isRepeat = repeatGuard(draft, sheet);
  const round = sheet.round ?? (isNewSeason ? 1 : comingRound(draft));
  const idField = sheet.kind === 'players' ? 'playerId' : 'coachId';
  const findDuplicate = createDuplicateFinder(draft, sheet.kind);
  const repricedNames: string[] = [];

  for (const entry of sheet.entries) {
    const id = entry[idField] ?? entry.id ?? missing(draft, sheet, entry, idField, 'id');
    if (id === undefined || isRepeat(entry, id, idField)) continue;
    const stored = findMember(id);
    const idLocation = placeOf(sheet, entry, idField, 'id');
    if (!stored && !isNewSeason && !sheet.headers.name && !sheet.headers.lastName) {
      fail(draft.report, idLocation, `${quote(id)} is in no roster of season ${draft.rules.id}.`);
      continue;
    }
    if (stored && isPlayer(stored) !== (sheet.kind === 'players')) {
      fail(
        draft.report,
        idLocation,
        `A player and a coach can't share the id of ${described(stored)}.`,
      );
      continue;
    }
    const name = nameIn(entry) ?? stored?.name ?? missing(draft, sheet, entry, 'name', 'lastName');
    const clubText =
      entry.teamId ?? entry.teamName ?? stored?.teamId ?? missing(draft, sheet, entry, 'teamId');
    const teamId =
      clubText &&
      (findClub(clubText) ??
        fail(draft.report, placeOf(sheet, entry, 'teamId', 'teamName'), unknownClub(clubText)));

    // A faulty row still joins the draft, so that his rows in other files raise no further errors.
    const member: Member = {
      id: stored?.id ?? id,
      name: firstNameFirst(name ?? id),
      teamId: stored?.teamId ?? teamId ?? '',
      clubSince: stored ? stored.clubSince : isNewSeason ? null : round,
      leftAfterRound: (sheet.headers.leftAfterRound ? entry : stored)?.leftAfterRound ?? null,
      ...(sheet.kind === 'players' && {
        position: entry.position ?? (stored && isPlayer(stored) ? stored.position : null),
      }),
    };
    const duplicate = !stored && findDuplicate(member);
    if (duplicate)
      fail(
        draft.report,
        idLocation,
        `${described(duplicate)} is in the roster already. Use his id, or another name for a namesake.`,
      );
    if (stored && !haveCommonWord(member.name, stored.name))
      warn(
        draft.report,
        idLocation,
        `${described(stored)} is renamed ${member.name}. Someone new needs an id of his own.`,
      );
    if (
      stored &&
      isPlayer(stored) &&
      stored.position &&
      entry.position &&
      entry.position !== stored.position
    )
      warn(
        draft.report,
        placeOf(sheet, entry, 'position'),
        `${described(stored)} changes from ${stored.position} to ${entry.position} for the whole season. Teams that hold him keep their points, but need a trade to be valid again.`,
      );
    draft.members.set(member.id, member);
    if (teamId && teamId !== member.teamId)
      transfer(draft, member, teamId, round, placeOf(sheet, entry, 'teamId'));
    if (entry.teamId ?? entry.teamName) draft.rostered.add(member.id);

    if (entry.price === undefined) continue;
    const tenths = toTenths(entry.price);
    if (draft.prices.get(member.id)?.length) {
      // A season directory has opening prices, which must not replace later ones.
      if (sheet.inSeasonFolder || priceAt(draft, member, round)?.tenths === tenths) continue;
      repricedNames.push(member.name);
    }
    setPrice(draft, member, round, tenths);
  }
  if (repricedNames.length > 0)
    warn(
      draft.report,
      placeOf(sheet, undefined, 'price'),
      `This roster changes round ${round}'s price of ${someOf(repricedNames)}.`,
    );
}

/** A club's new coach ends the time of the one before, unless the file says when that was. */
export function retireReplacedCoaches(draft: Draft): void {
  const serving = [...draft.members.values()].filter(
    (one) => !isPlayer(one) && one.leftAfterRound === null && one.teamId,
  );
  for (const [teamId, coaches] of rowsById(serving, (coach) => coach.teamId)) {
    const [newest, ...others] = coaches.sort((a, b) => (b.clubSince ?? 0) - (a.clubSince ?? 0));
    for (const coach of others) {
      if (!newest?.clubSince || newest.clubSince === coach.clubSince) {
        fail(
          draft.report,
          {},
          `${teamId} has two coaches, ${coach.name} and ${newest?.name}. Give the earlier one a leftAfterRound in coaches.csv.`,
        );
        continue;
      }
      draft.members.set(coach.id, { ...coach, leftAfterRound: newest.clubSince - 1 });
      warn(
        draft.report,
        {},
        `${newest.name} replaces ${coach.name} at ${teamId}, from round ${newest.clubSince}.`,
      );
    }
  }
}

/** Rosters may use club aliases, and people's aliases need the rosters, so this runs for each. */
export function mergeAliases(draft: Draft, sheet: Sheet, of: 'clubs' | 'people'): void {
  const [findTeam, findMember, findClub] = [
    idLookup(draft.teams),
    idLookup(draft.members),
    clubLookup(draft),
  ];
  for (const entry of sheet.entries) {
    const id = entry.id ?? entry.playerId ?? entry.coachId ?? entry.teamId;
    const team = findTeam(id ?? '');
    if (Boolean(team) !== (of === 'clubs')) continue;
    const target = team ?? findMember(id ?? '');
    const teamId = team || entry.teamId === undefined ? '' : findClub(entry.teamId);
    if (entry.alias === undefined) missing(draft, sheet, entry, 'alias');
    else if (id === undefined) missing(draft, sheet, entry, 'id', 'playerId');
    else if (!target)
      skip(draft, {
        place: placeOf(sheet, entry, 'id', 'playerId'),
        cause: `${quote(id)} is no player, coach or club of this season.`,
      });
    else if (teamId === undefined)
      skip(draft, {
        place: placeOf(sheet, entry, 'teamId'),
        cause: unknownClub(entry.teamId ?? ''),
      });
    else {
      const alias = { alias: foldName(entry.alias), teamId, targetId: target.id };
      draft.aliases.set(aliasKey(alias), alias);
    }
  }
}
