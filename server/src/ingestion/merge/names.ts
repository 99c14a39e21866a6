import { foldName } from '@fba/core/names';
import { rowsById } from '../../season/clubs';
import { LIMITS } from '../read/limits';

const SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'iv']);

const wordsOf = (name: string): string[] =>
  foldName(name)
    .split(' ')
    .filter((word) => !SUFFIXES.has(word));

/** False if the names have no word in common, initials aside, so that they can't be one person's. */
export function haveCommonWord(first: string, second: string): boolean {
  const secondLetters = wordsOf(second).join('');
  return (
    first === second ||
    wordsOf(first).some((word) => word.length > 1 && secondLetters.includes(word))
  );
}

/** An initial fits any name that starts with it; "Nikos" fits "Nikolaos", but "Chris" not "Carl". */
function givenNamesFit(a: string, b: string): boolean {
  const letters = Math.min(a.length, b.length) > 2 ? 2 : 1;
  return a.slice(0, letters) === b.slice(0, letters);
}

/** Each lookup takes a name in either order, with any accents, spacing and suffix, and gives ids. */
export interface NameIndex {
  byFullName(name: string): string[];
  bySurnameAndInitial(name: string): string[];
  bySurname(name: string): string[];
}

export function indexNames(people: { id: string; name: string }[]): NameIndex {
  const named = people.map(({ id, name }) => ({ id, words: wordsOf(name) }));
  const fullNames = rowsById(named, ({ words }) => words.join(''));
  // Where a surname starts is unknown, so each ending of a name stands for it.
  const surnames = rowsById(
    named.flatMap(({ id, words: [given = '', ...rest] }) =>
      rest.map((_, start) => ({ id, given, surname: rest.slice(start).join('') })),
    ),
    ({ surname }) => surname,
  );

  function findIds(
    name: string,
    find: (head: string[], tail: string[]) => { id: string }[],
  ): string[] {
    const words = wordsOf(name);
    // The lookup is quadratic in the word count.
    if (words.length > LIMITS.nameWords) return [];
    const found = words.flatMap((_, index) => find(words.slice(0, index), words.slice(index)));
    return [...new Set(found.map(({ id }) => id))];
  }

  const withSurname = (words: string[]): { id: string; given: string }[] =>
    surnames.get(words.join('')) ?? [];
  const fitting = (surname: string[], [given]: string[]): { id: string }[] =>
    withSurname(surname).filter(
      (person) => given !== undefined && givenNamesFit(person.given, given),
    );

  return {
    byFullName: (name) =>
      findIds(name, (head, tail) => fullNames.get([...tail, ...head].join('')) ?? []),
    bySurnameAndInitial: (name) =>
      findIds(name, (head, tail) => [...fitting(tail, head), ...fitting(head, tail)]),
    bySurname: (name) =>
      findIds(name, (head, tail) => [...withSurname(tail), ...withSurname(head)]),
  };
}
