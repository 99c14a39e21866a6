import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { SAMPLE_RULES } from '@fba/core/seed/sample-league';
import { strToU8, zipSync } from 'fflate';
import { mergeBatch } from '../merge/batch';
import { readSource } from '../read/batch';
import { createReport, formatReport } from '../report';

export const csv = (...rows) => `${rows.flat().join('\n')}\n`;

export const RULES = { ...SAMPLE_RULES, id: '2030-31', label: 'Test season' };

/** Round n is played on the Tuesday and Wednesday of week n, from 1 October 2030. */
export const dayOf = (round, days = 0) =>
  new Date(Date.UTC(2030, 9, 1 + 7 * (round - 1) + days)).toISOString().slice(0, 10);
export const before = (round) => Date.parse(`${dayOf(round)}T06:00:00Z`);
export const during = (round) => Date.parse(`${dayOf(round, 1)}T21:00:00Z`);
export const after = (round) => Date.parse(`${dayOf(round, 2)}T06:00:00Z`);

const CLUBS = ['ARL', 'BRN', 'CAD', 'DEL', 'EDE', 'FAR'];
const NAMES = {
  a1: 'Carlo Jansen',
  a2: 'Kerem Aydın',
  b1: 'Chris Jansen',
  b2: 'Nuno De Sousa',
  c1: 'Nikolaos Petrakis',
  c2: "Sean O'Rourke Jr.",
  d1: 'Milan Novak',
  d2: 'Marko Novak',
  e1: 'Emil Kvist',
  e2: 'Ian McKellar',
  f1: 'Luca Ferri',
  f2: 'José Núñez-Gil',
};
export const PLAYERS = Object.keys(NAMES);
export const playersBut = (...clubs) => PLAYERS.filter((id) => !clubs.includes(id[0]));
const getClub = (id) => CLUBS.find((club) => club[0] === id[0].toUpperCase());

export const GAMES_HEADER = 'gameId,round,tipOff,homeTeamId,awayTeamId';
const PAIRINGS = ['AB CD EF', 'AC BE DF', 'AD BF CE', 'BA DC FE'];

/** Six clubs of two players, and four rounds, none played. Everyone costs 10, and a coach 5. */
export const FOLDER = {
  'season.json': JSON.stringify(RULES),
  'teams.csv': csv(
    'teamId,name,shortName',
    CLUBS.map((club) => `${club},Club ${club},${club[0]}BC`),
  ),
  'coaches.csv': csv(
    'coachId,name,teamId',
    CLUBS.map((club) => `k${club},Coach ${club},${club}`),
  ),
  'players.csv': csv(
    'playerId,name,teamId,position',
    PLAYERS.map((id) => `${id},${NAMES[id]},${getClub(id)},guard`),
  ),
  'games.csv': csv(
    GAMES_HEADER,
    PAIRINGS.flatMap((pairs, index) =>
      pairs.split(' ').map(([home, away], game) => {
        const [round, day] = [index + 1, dayOf(index + 1, Math.min(game, 1))];
        return `g${round}${home}${away},${round},${day}T18:00:00Z,${getClub(home)},${getClub(away)}`;
      }),
    ),
  ),
  'prices.csv': csv(
    'round,entityId,teamId,price',
    PLAYERS.map((id) => `1,${id},${getClub(id)},10`),
    CLUBS.map((club) => `1,k${club},${club},5`),
  ),
};

/** The shortest lines that process a round. Each scores 10 unless `points` says otherwise. */
export const shortLines = (round, points = {}, ids = PLAYERS) =>
  csv(
    ids.map((playerId) =>
      JSON.stringify({
        playerId,
        roundId: `r_${round}`,
        minutes: 27.5,
        points: 14,
        rebounds: 6,
        assists: 3,
        fantasyPoints: points[playerId] ?? 10,
      }),
    ),
  );

/** Runs files, given by name, through the importer without a disk or a database. */
export async function attempt(stored, files, options = {}) {
  const report = createReport();
  const batch = { seasons: [], sheets: [], cutShort: false };
  for (const [label, content] of Object.entries(files)) {
    const source = { path: `/drop/${label}`, name: basename(label), label, size: 0, modifiedAt: 0 };
    await readSource(batch, source, Buffer.from(content), report);
  }
  const merged = mergeBatch([stored].flat(), batch, { now: after(1), ...options }, report);
  return { report, text: formatReport(report), ...merged.at(-1) };
}

/** The season after an import that has to succeed. */
export async function imported(stored, files, options = {}) {
  const { report, text, season } = await attempt(stored, files, options);
  if (!report.ok) throw new Error(text);
  return season;
}

export const newSeason = (files = {}) => imported([], { ...FOLDER, ...files }, { now: before(1) });

/** Processes round 1, with its results. Everyone but d2 plays. */
export const playFirstRound = (season) =>
  imported(season, {
    'scores.json': shortLines(
      1,
      { a1: 21.4, d1: 30 },
      PLAYERS.filter((id) => id !== 'd2'),
    ),
    'results.csv': csv('gameId,homeScore,awayScore', 'g1AB,90,75', 'g1CD,70,91', 'g1EF,80,79'),
  });

export const lineOf = (season, id, round = 1) =>
  season.statLines.find((line) => line.playerId === id && line.round === round);
export const scoreOf = (season, id, round = 1) =>
  season.scores.find((score) => score.entityId === id && score.round === round);
export const getPoints = (season, round, ...ids) =>
  ids.map((id) => scoreOf(season, id, round)?.points);
export const tenthsOf = (season, id, round) =>
  season.prices.find((price) => price.entityId === id && price.round === round)?.tenths;
export const processedRounds = (season) =>
  season.rounds.filter((round) => round.processed).map((round) => round.number);

/** Gives a function that writes files into a new folder. All are removed after the test file. */
export function useFolders() {
  const root = mkdtempSync(join(tmpdir(), 'ingestion-'));
  afterAll(() => rmSync(root, { recursive: true }));
  let count = 0;
  return (files = {}, dir = join(root, `drop${++count}`)) => {
    mkdirSync(dir, { recursive: true });
    for (const [name, content] of Object.entries(files)) {
      mkdirSync(dirname(join(dir, name)), { recursive: true });
      writeFileSync(join(dir, name), content);
    }
    return dir;
  };
}

/** An xlsx file from each sheet's rows, or its XML. `{days}` is a cell formatted as a time. */
export function workbook(sheets) {
  const cell = (value, at) => {
    if (typeof value === 'string') return `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
    return value.days
      ? `<c r="${at}" s="1"><v>${value.days}</v></c>`
      : `<c r="${at}"><v>${value}</v></c>`;
  };
  const row = (cells, index) =>
    `<row r="${index + 1}">${cells.map((value, at) => cell(value, `${String.fromCharCode(65 + at)}${index + 1}`)).join('')}</row>`;
  const names = Object.keys(sheets);
  const types = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${types}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => `<Relationship Id="s${at}" Type="${types}/worksheet" Target="worksheets/sheet${at}.xml"/>`).join('')}<Relationship Id="y" Type="${types}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
  };
  Object.values(sheets).forEach((rows, at) => {
    const xml = typeof rows === 'string' ? rows : rows.map(row).join('');
    parts[`xl/worksheets/sheet${at}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
