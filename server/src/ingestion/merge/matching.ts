import { foldName } from '@fba/core/names';
import { once } from 'es-toolkit';
import type { Field } from '../read/columns';
import { ignoreColumn, placeOf, type Entry, type Sheet } from '../read/sheet';
import { fail, quote, someOf, warn, type Place } from '../report';
import { aliasKey, careerIn, clubIn, type Draft, type Member } from './draft';
import { haveCommonWord, indexNames, type NameIndex } from './names';

/** Finds a row by its id, in any letter case if need be. */
export function idLookup<Row>(rows: Map<string, Row>): (id: string) => Row | undefined {
  const folded = new Map([...rows.keys()].map((id) => [id.toLowerCase(), id]));
  return (id) => rows.get(id) ?? rows.get(folded.get(id.toLowerCase()) ?? '');
}

/** Finds a club's id by that id, an alias, its short name or its name. */
export function clubLookup({ teams, aliases }: Draft): (text: string) => string | undefined {
  const clubs = [...teams.values()];
  const known = new Map([
    ...(['name', 'shortName', 'id'] as const).flatMap((field) =>
      clubs.map((club) => [foldName(club[field]), club.id] as const),
    ),
    ...[...aliases.values()]
      .filter(({ targetId }) => teams.has(targetId))
      .map(({ alias, targetId }) => [alias, targetId] as const),
  ]);
  return (text) => (teams.has(text) ? text : known.get(foldName(text)));
}

export const unknownClub = (text: string): string =>
  `${quote(text)} is no club of this season. Add it to teams.csv, or its code to aliases.csv.`;

/** Reports a value that a row can't do without, unless its cell has had an error already. */
export function missing(
  { report }: Draft,
  sheet: Sheet,
  entry: Entry,
  ...fields: Field[]
): undefined {
  const place = placeOf(sheet, entry, ...fields);
  if (fields.some((field) => sheet.headers[field]))
    return entry.faulty ? undefined : fail(report, place, 'The value is missing.');
  const cause = 'The file has no such column.';
  const isNew = !report.errors.some(
    (one) => one.cause === cause && one.file === place.file && one.column === place.column,
  );
  return isNew ? fail(report, place, cause) : undefined;
}

export const nameIn = ({ name, firstName, lastName }: Entry): string | undefined =>
  // Beside a column "Surname", "Name" is the first name.
  lastName && !foldName(name ?? '').includes(foldName(lastName))
    ? [firstName ?? name, lastName].filter(Boolean).join(' ')
    : name;

export const described = ({ id, name, teamId }: Member): string => `${name} (${id}, ${teamId})`;

export interface Match {
  member: Member;
  byId: boolean;
  /** The club that the row names. */
  club: string | undefined;
}

/** Why a row fits nobody. Whether that fails the batch depends on what the row says. */
export interface Miss {
  place: Place;
  cause: string;
}

export const skip = ({ report }: Draft, { place, cause }: Miss): undefined =>
  warn(report, place, `Skipped. ${cause}`);

/** Returns a function that resolves a row of `sheet` to exactly one player or coach, or to a `Miss`. */
export function createMatcher(
  draft: Draft,
  sheet: Sheet,
): (entry: Entry, round: number) => Match | Miss {
  const findMember = idLookup(draft.members);
  const findClub = clubLookup(draft);
  const getNameIndex = once(() => indexNames([...draft.members.values()]));
  function findByName(lookup: keyof NameIndex, name: string): Member[] {
    const findIds = getNameIndex()[lookup];
    return findIds(name).flatMap((id) => draft.members.get(id) ?? []);
  }
  const findByAlias = (text: string, teamId = ''): Member | undefined =>
    draft.members.get(
      draft.aliases.get(aliasKey({ alias: foldName(text), teamId }))?.targetId ?? '',
    );
  const reportedWarnings = new Set<string>();
  function warnOnce(location: Place, cause: string): void {
    if (!reportedWarnings.has(cause)) warn(draft.report, location, cause);
    reportedWarnings.add(cause);
  }

  // A bare "ID" column often holds another site's ids. It is used only if most agree with the names.
  if (sheet.headers.id && (sheet.headers.name ?? sheet.headers.lastName)) {
    const consistentEntries = sheet.entries.filter((entry) =>
      findByName('bySurname', nameIn(entry) ?? '').some(
        (member) => member === findMember(entry.id ?? ''),
      ),
    );
    if (consistentEntries.length * 2 <= sheet.entries.length) ignoreColumn(sheet, 'id');
  }
  const getId = (entry: Entry): string | undefined => entry.playerId ?? entry.coachId ?? entry.id;
  const hasKnownIds = sheet.entries.some((entry) => findMember(getId(entry) ?? ''));

  /** Returns the single member that `name` identifies, or the reason why there is none. */
  function resolveName(name: string, club: string | undefined, round: number): Member | string {
    const exactMatches = findByName('byFullName', name);
    const allMatches = [...new Set([...exactMatches, ...findByName('bySurnameAndInitial', name)])];
    const isAtClub = (member: Member): boolean => clubIn(draft, member, round) === club;
    const wasEverAtClub = (member: Member): boolean =>
      careerIn(draft, member).some(({ teamId }) => teamId === club);
    const bestMatches = [
      exactMatches.filter(isAtClub),
      allMatches.filter(isAtClub),
      exactMatches,
      allMatches.filter(wasEverAtClub),
    ].find((matches) => matches.length > 0);
    if (bestMatches?.[0] && bestMatches.length === 1) return bestMatches[0];

    const subject = quote(name) + (club ? ` of ${club}` : '');
    const candidates = someOf((bestMatches ?? findByName('bySurname', name)).map(described));
    if (bestMatches)
      return `${subject} fits more than one: ${candidates}. Settle it in aliases.csv.`;
    return candidates
      ? `${subject} is in no roster. If it is ${candidates}, say so in aliases.csv.`
      : `${subject} is in no roster.`;
  }

  return (entry, round) => {
    const clubText = entry.teamId ?? entry.teamName;
    const club = clubText === undefined ? undefined : findClub(clubText);
    const clubMiss =
      clubText !== undefined && club === undefined
        ? { place: placeOf(sheet, entry, 'teamId', 'teamName'), cause: unknownClub(clubText) }
        : undefined;

    // The club of a row with an id is authoritative and may record a transfer, so it must be known.
    const id = getId(entry);
    const name = nameIn(entry);
    const memberById = id === undefined ? undefined : (findMember(id) ?? findByAlias(id));
    if (memberById) {
      if (name !== undefined && !haveCommonWord(name, memberById.name))
        warnOnce(
          placeOf(sheet, entry, 'playerId', 'coachId', 'id'),
          `${quote(name)} has the id of ${described(memberById)}, and was taken for him.`,
        );
      return clubMiss ?? { member: memberById, byId: true, club };
    }

    if (name === undefined) {
      return {
        place: placeOf(sheet, entry, 'playerId', 'coachId', 'id', 'name', 'lastName'),
        cause:
          id === undefined
            ? 'The row names nobody.'
            : `${quote(id)} is in no roster of season ${draft.rules.id}.`,
      };
    }
    const memberByAlias = findByAlias(name, club) ?? findByAlias(name);
    if (memberByAlias) return { member: memberByAlias, byId: false, club };

    const location = placeOf(sheet, entry, 'name', 'lastName');
    const member = resolveName(name, club, round);
    if (typeof member === 'string') return clubMiss ?? { place: location, cause: member };

    const resolution = `was taken for ${member.name} (${member.id})`;
    const storedClub = clubIn(draft, member, round);
    if (id !== undefined && hasKnownIds)
      warnOnce(location, `${quote(name)}, with the unknown id ${quote(id)}, ${resolution}.`);
    if (clubMiss)
      warnOnce(clubMiss.place, `${clubMiss.cause} Its rows were matched by full name alone.`);
    else if (!club)
      warnOnce(location, 'Rows without a club, as here, were matched by full name alone.');
    else if (club !== storedClub)
      warnOnce(
        location,
        `${quote(name)} of ${club} ${resolution}, of ${storedClub} in round ${round}.`,
      );
    return { member, byId: false, club };
  };
}
