import {
  after,
  attempt,
  before,
  csv,
  FOLDER,
  imported,
  lineOf,
  newSeason,
  RULES,
  shortLines,
  tenthsOf,
  workbook,
} from '../test/league';

let season;
beforeAll(async () => {
  season = await newSeason();
});

const table = (...rows) => ({ 'round-1.csv': csv('Player,Team,MIN,FPT', rows) });

describe('names', () => {
  test.each([
    ['C. Jansen', 'ARL', 'a1'],
    ['C. Jansen', 'BBC', 'b1'],
    ['"AYDIN, KEREM"', 'club arl', 'a2'],
    ['De Sousa Nuno', 'BRN', 'b2'],
    ['Nikos Petrakis', 'CAD', 'c1'],
    ['O’Rourke Jr Sean', 'CAD', 'c2'],
    ['Marko Novak', 'DEL', 'd2'],
    ['I. Mc Kellar', 'EDE', 'e2'],
    ['Nunez Gil J.', 'FAR', 'f2'],
  ])('%s of %s is %s', async (name, club, playerId) => {
    const { statLines } = await imported(season, table(`${name},${club},20,7`));
    expect(statLines).toMatchObject([{ playerId, fantasyPoints: 7 }]);
  });

  test.each([
    ['M. Novak,DEL', 'fits more than one: Milan Novak (d1, DEL), Marko Novak (d2, DEL)'],
    ['C. Jansen,', 'If it is Carlo Jansen (a1, ARL), Chris Jansen (b1, BRN)'],
    ['E. Kvist,FAR', 'If it is Emil Kvist (e1, EDE)'],
    ['Erik Kvist,EDE', 'If it is Emil Kvist (e1, EDE)'],
    ['E. Kvist,XYZ', '"XYZ" is no club'],
  ])('%s is not guessed', async (who, cause) => {
    const { report } = await attempt(season, table(`${who},20,7`));
    expect(report.errors).toMatchObject([{ row: 2, cause: expect.stringContaining(cause) }]);
  });

  test('a full name under another club is taken with a warning, and an old list moves nobody', async () => {
    const later = await imported(season, { 'prices.csv': csv('playerId,price', 'e1,11') });
    const { season: result, text } = await attempt(later, table('Emil Kvist,FAR,20,7'));
    expect(text).toContain('"Emil Kvist" of FAR was taken for Emil Kvist (e1), of EDE in round 1.');
    expect(lineOf(result, 'e1').teamId).toBe('EDE');
    expect(result.players).toEqual(season.players);
  });

  test('a unique full name under an unknown club code is matched with a warning', async () => {
    const { season: result, report } = await attempt(season, {
      'injuries.csv': csv('name,team,status', 'Emil Kvist,XYZ,out'),
    });
    expect(result.injuryLists[0].entries).toMatchObject([{ playerId: 'e1', status: 'out' }]);
    expect(report.warnings).toMatchObject([
      { column: 'team', cause: expect.stringContaining('"XYZ" is no club') },
    ]);
  });

  test('an unknown id among known ids is matched by name with a warning', async () => {
    const { text } = await attempt(season, {
      'round-1.csv': csv('playerId,name,team,FPT', 'a1,C. Jansen,ARL,7', 'e9,E. Kvist,EDE,8'),
    });
    expect(text).toContain('"E. Kvist", with the unknown id "e9", was taken for Emil Kvist (e1).');
  });

  test('an id beside another player’s name gives a warning', async () => {
    const { text } = await attempt(season, {
      'round-1.csv': csv('playerId,name,FPT', 'a1,Emil Kvist,7', 'e2,I. Mc Kellar,8'),
    });
    expect(text.match(/".*" has the id of [^(]*/g)).toEqual([
      '"Emil Kvist" has the id of Carlo Jansen ',
    ]);
  });

  test('an alias settles a name or a club code for good', async () => {
    const settled = await imported(season, {
      'aliases.csv': csv('alias,id,team', 'M. Novak,d2,DLF', 'DLF,DEL,'),
    });
    const { statLines } = await imported(settled, table('m. novak,DLF,20,7'));
    expect(statLines).toMatchObject([{ playerId: 'd2' }]);
  });

  test('an unknown name is skipped where nobody’s score is lost', async () => {
    const { report, season: result } = await attempt(season, {
      ...table('A. Stranger,ARL,DNP,0', 'C. Jansen,ARL,20,7'),
      'prices.csv': csv('name,team,price', 'A. Stranger,ARL,4'),
      'injuries.csv': csv('name,team,status', 'A. Stranger,ARL,out'),
    });
    expect(report.ok).toBe(true);
    expect(report.warnings.filter(({ cause }) => cause.startsWith('Skipped'))).toHaveLength(3);
    expect(result.injuryLists).toEqual([]);
  });

  test('another site’s ids are ignored, even where they look like ours', async () => {
    const list = csv(
      'ID,player,team,status',
      'a1,Emil Kvist,EDE,OUT',
      'a2,Luca Ferri,FAR,Game Time Decision',
    );
    const { report, season: result } = await attempt(season, { 'list.csv': list });
    expect(result.injuryLists[0].entries).toMatchObject([
      { playerId: 'e1', status: 'out' },
      { playerId: 'f1', status: 'doubtful' },
    ]);
    expect(report.files[0].ignored).toEqual(['ID']);
  });
});

describe('the round of a file that names none', () => {
  const prices = csv('playerId,price', 'a1,12');
  test.each([
    ['prices.csv', {}, 2],
    ['prices.csv', { round: 3 }, 3],
    ['credits-before-round-3.csv', {}, 3],
    ['credits after R3.csv', {}, 4],
    ['credits-before-round-3.csv', { round: 4 }, 4],
  ])('%s with %j is the market before round %i', async (name, options, round) => {
    expect(tenthsOf(await imported(season, { [name]: prices }, options), 'a1', round)).toBe(120);
  });

  test('--round is for the scores, and the prices that come with them are for the next round', async () => {
    const files = { 'scores.csv': csv('playerId,FPT', 'a1,5'), 'prices.csv': prices };
    const result = await imported(season, files, { round: 1 });
    expect([
      lineOf(result, 'a1').fantasyPoints,
      tenthsOf(result, 'a1', 1),
      tenthsOf(result, 'a1', 2),
    ]).toEqual([5, 100, 120]);
  });

  test.each([
    { source: '--round', directory: 'drop', options: { round: 1 } },
    { source: 'a directory name', directory: 'round-1', options: {} },
  ])(
    'prices that share $source with an old round’s scores change only the round after it',
    async ({ directory, options }) => {
      const files = {
        [`${directory}/scores.csv`]: csv('playerId,FPT', 'a1,7'),
        [`${directory}/prices.csv`]: csv('playerId,price', 'a1,11'),
      };
      const result = await imported(season, files, { now: before(4), ...options });
      const prices = result.prices.filter(({ entityId }) => entityId === 'a1');
      expect(prices).toMatchObject([
        { round: 1, tenths: 100 },
        { round: 2, tenths: 110 },
      ]);
    },
  );

  test('--round applies unchanged to prices when the scores name another round', async () => {
    const files = { 'scores.json': shortLines(1), 'prices.csv': prices };
    expect(tenthsOf(await imported(season, files, { round: 3 }), 'a1', 3)).toBe(120);
  });

  test('price changes that share --round with scores are the changes over that round', async () => {
    const files = { 'scores.json': shortLines(1), 'changes.csv': csv('playerId,change', 'a1,0.4') };
    expect(tenthsOf(await imported(season, files, { round: 1 }), 'a1', 2)).toBe(104);
  });

  test('with every deadline past, prices are for the round after the last processed one', async () => {
    const result = await imported(
      season,
      { 'a.json': shortLines(1), 'prices.csv': prices },
      { now: after(9) },
    );
    expect(tenthsOf(result, 'a1', 2)).toBe(120);
  });
});

describe('the season of a file', () => {
  let both;
  beforeAll(async () => {
    const earlier = await newSeason({
      'season.json': JSON.stringify({ ...RULES, id: '2029-30' }),
      'games.csv': FOLDER['games.csv'].replaceAll('2030-', '2029-'),
    });
    both = [season, earlier];
  });

  test.each([
    ['a.json', shortLines(1), {}, '2030-31'],
    ['a.json', shortLines(1), { season: '2029/2030' }, '2029-30'],
    ['scores_2029-30.json', shortLines(1), {}, '2029-30'],
    ['2029-30/scores.json', shortLines(1), {}, '2029-30'],
    ['2029-30/round-1/scores.json', shortLines(1), {}, '2029-30'],
    [
      'prices.xlsx',
      workbook({
        '2029-30': [
          ['playerId', 'price'],
          ['a1', 9],
        ],
      }),
      {},
      '2029-30',
    ],
    ['ids.json', shortLines(1).replaceAll('r_1', '2029-30-r1'), { season: '2030-31' }, '2029-30'],
  ])('%s, case %#', async (name, content, options, id) => {
    expect((await imported(both, { [name]: content }, options)).rules.id).toBe(id);
  });

  test('is not guessed beside the directory of an earlier season', async () => {
    const { report } = await attempt(both, {
      'history/season.json': JSON.stringify({ ...RULES, id: '2028-29' }),
      'history/rounds.csv': csv('round,deadline', '1,2028-10-01T18:00Z'),
      'injuries.csv': csv('playerId,status', 'a1,out'),
    });
    expect(report.errors).toMatchObject([
      { file: 'injuries.csv', cause: expect.stringContaining('Nothing says which season') },
    ]);
  });

  test('is that of a new season’s directory in the same batch', async () => {
    const { rules, teams } = await imported(both, {
      'next/season.json': JSON.stringify({ ...RULES, id: '2031-32' }),
      'next/rounds.csv': csv('round,deadline', '1,2031-10-01T18:00Z'),
      'teams.csv': FOLDER['teams.csv'],
    });
    expect([rules.id, teams.length]).toEqual(['2031-32', 6]);
  });

  test('a copied season file with the old id gives a warning', async () => {
    const { text } = await attempt(both, { '2031-32/season.json': FOLDER['season.json'] });
    expect(text).toContain('Its folder says 2031-32 and its id says 2030-31');
  });

  test('a file of a season that is not loaded never lands in the current one', async () => {
    const { text } = await attempt(both, { '2028-29-scores.json': shortLines(1) });
    expect(text).toContain('Error: 2028-29-scores.json: Season "2028-29" is not loaded');
  });
});
