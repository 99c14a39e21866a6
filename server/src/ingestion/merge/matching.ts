import { foldName } from '@fba/core/names';
import { once } from 'es-toolkit';
import type { Field } from '../read/columns';
import { ignoreColumn, placeOf, type Entry, type Sheet } from '../read/sheet';
import { fail, quote, someOf, warn, type Place } from '../report';
import { aliasKey, careerIn, clubIn, type Draft, type Member } from './draft';
import { indexNames, type NameIndex } from './names';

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

/** Finds the player or coach of each row of a sheet, as of a round. It never guesses. */
export function createMatcher(
  draft: Draft,
  sheet: Sheet,
): (entry: Entry, round: number) => Match | Miss {
  const findMember = idLookup(draft.members);
  const findClub = clubLookup(draft);
  const index = once(() => indexNames([...draft.members.values()]));
  function named(lookup: keyof NameIndex, name: string): Member[] {
    const find = index()[lookup];
    return find(name).flatMap((id) => draft.members.get(id) ?? []);
  }
  const aliased = (text: string, teamId = ''): Member | undefined =>
    draft.members.get(
      draft.aliases.get(aliasKey({ alias: foldName(text), teamId }))?.targetId ?? '',
    );

  // A bare "ID" beside names is often another site's. It is ours if it mostly agrees with them.
  if (sheet.headers.id && (sheet.headers.name ?? sheet.headers.lastName)) {
    const agreeing = sheet.entries.filter((entry) =>
      named('bySurname', nameIn(entry) ?? '').some((one) => one === findMember(entry.id ?? '')),
    );
    if (agreeing.length * 2 <= sheet.entries.length) ignoreColumn(sheet, 'id');
  }
  let warnedOfNoClubs = false;

  function byName(
    name: string,
    club: string | undefined,
    round: number,
    place: Place,
  ): Member | string {
    const settled = aliased(name, club) ?? aliased(name);
    if (settled) return settled;

    const exact = named('byFullName', name);
    const near = [...new Set([...exact, ...named('bySurnameAndInitial', name)])];
    const atClub = (member: Member): boolean => clubIn(draft, member, round) === club;
    const everAtClub = (member: Member): boolean =>
      careerIn(draft, member).some(({ teamId }) => teamId === club);
    const fits = [exact.filter(atClub), near.filter(atClub), exact, near.filter(everAtClub)].find(
      (some) => some.length > 0,
    );
    const [member, rival] = fits ?? [];
    const subject = quote(name) + (club ? ` of ${club}` : '');
    if (!member || rival) {
      const candidates = someOf((fits ?? named('bySurname', name)).map(described));
      if (rival) return `${subject} fits more than one: ${candidates}. Settle it in aliases.csv.`;
      return candidates
        ? `${subject} is in no roster. If it is ${candidates}, say so in aliases.csv.`
        : `${subject} is in no roster.`;
    }
    if (club && !atClub(member))
      warn(
        draft.report,
        place,
        `${subject} was taken for ${member.name} (${member.id}), of ${clubIn(draft, member, round)} in round ${round}.`,
      );
    if (!club && !warnedOfNoClubs)
      warn(
        draft.report,
        place,
        'Rows without a known club, as here, were matched by full name alone.',
      );
    warnedOfNoClubs ||= !club;
    return member;
  }

  return (entry, round) => {
    const clubText = entry.teamId ?? entry.teamName;
    const club = clubText === undefined ? undefined : findClub(clubText);
    if (clubText !== undefined && club === undefined)
      return { place: placeOf(sheet, entry, 'teamId', 'teamName'), cause: unknownClub(clubText) };

    const id = entry.playerId ?? entry.coachId ?? entry.id;
    const known = id === undefined ? undefined : (findMember(id) ?? aliased(id));
    if (known) return { member: known, byId: true, club };

    const name = nameIn(entry);
    if (name === undefined) {
      const cause =
        id === undefined
          ? 'The row names nobody.'
          : `${quote(id)} is in no roster of season ${draft.rules.id}.`;
      return {
        place: placeOf(sheet, entry, 'playerId', 'coachId', 'id', 'name', 'lastName'),
        cause,
      };
    }
    const place = placeOf(sheet, entry, 'name', 'lastName');
    const member = byName(name, club, round, place);
    return typeof member === 'string' ? { place, cause: member } : { member, byId: false, club };
  };
}
