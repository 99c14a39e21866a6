import { csv } from './league';

export const HEADER = ['playerId', 'round', 'minutes', 'points', 'fantasyPoints'];
export const ROWS = [
  ['a1', 1, 27.5, 14, 21.4],
  ['b1', 1, 0.75, 0, -1.5],
];
export const CLEAN = csv([HEADER, ...ROWS].map(String));
export const RECORDS = ROWS.map((row) =>
  Object.fromEntries(HEADER.map((name, at) => [name, row[at]])),
);
