/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** A name without case, accents or punctuation, for searching and matching: "Aydın" is "aydin". */
export const foldName = (name: string): string =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'‘’ʼ`´]/gu, '')
    .replace(/[ıđðłøßæœþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** Everything after the first name and any middle initial: "De Sousa" for "Nuno J. De Sousa". */
export const surnameOf = (name: string): string => name.replace(/^\S+ (\p{Lu}\.? )?/u, '');

const abbreviateFirstName = (name: string): string =>
  name.includes(' ') ? `${name.charAt(0)}. ${surnameOf(name)}` : name;

/** Maps each of `names` to its shortest form that no other has: "Jones", "C. Jones" or in full. */
export function createShortNames(names: string[]): Map<string, string> {
  const shortNames = new Map(names.map((name) => [name, name]));
  for (const shorten of [abbreviateFirstName, surnameOf]) {
    const counts = new Map<string, number>();
    for (const form of names.map(shorten)) counts.set(form, (counts.get(form) ?? 0) + 1);
    for (const name of names) {
      if (counts.get(shorten(name)) === 1) shortNames.set(name, shorten(name));
    }
  }
  return shortNames;
}
