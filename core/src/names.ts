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

/** Everything after the first name: "De Colo" for "Nando De Colo". */
export const surnameOf = (name: string): string => name.slice(name.indexOf(' ') + 1);
