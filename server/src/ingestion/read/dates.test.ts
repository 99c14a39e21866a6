import { attempt, csv, GAMES_HEADER, imported, newSeason, workbook } from '../test/league';

let season;
beforeAll(async () => {
  season = await newSeason();
});

describe('dates', () => {
  const fixture = (tipOff) => ({ 'games.csv': csv(GAMES_HEADER, `g5,5,"${tipOff}",ARL,BRN`) });
  const tipOffIn = async (files) =>
    (await imported(season, files)).games.at(-1).tipOff.toISOString();

  test.each([
    '2030-11-28T19:45:00.000Z',
    '2030-11-28T14:45:00-05:00',
    '2030-11-28 20:45',
    '2030/11/28 19:45 UTC',
    '28.11.2030 20:45',
    '28/11/30 20:45:00',
    '11/28/2030 8:45 PM',
    'Thu, 28 Nov 2030 19:45:00 GMT',
    'November 28th, 2030 at 20:45 CET',
    '47815.86458',
  ])('%s is read in the season’s time zone unless it has one', async (tipOff) => {
    expect(await tipOffIn(fixture(tipOff))).toBe('2030-11-28T19:45:00.000Z');
  });

  test('a workbook may keep the day and the time apart', async () => {
    const row = [5, { days: 47815 }, { days: 20.75 / 24 }, 'ARL', 'BRN'];
    const book = workbook({ Games: [['Round', 'Date', 'Time', 'Home', 'Away'], row] });
    expect(await tipOffIn({ 'games.xlsx': book })).toBe('2030-11-28T19:45:00.000Z');
  });

  test('one clear date settles the order of day and month for its column', async () => {
    const games = csv(
      GAMES_HEADER,
      'g5,5,28/11/2030 20:45,ARL,BRN',
      'g6,6,05/12/2030 20:45,ARL,CAD',
    );
    expect(await tipOffIn({ 'games.csv': games })).toBe('2030-12-05T19:45:00.000Z');
  });

  test.each([
    ['05/12/2030 20:45', 'could have its day or its month first'],
    ['2030-11-31 20:45', 'is not a date'],
    ['2030-11-28', 'needs a time of day'],
  ])('%s is refused', async (tipOff, cause) => {
    const { report } = await attempt(season, fixture(tipOff));
    expect(report.errors).toEqual([
      { file: 'games.csv', row: 2, column: 'tipOff', cause: expect.stringContaining(cause) },
    ]);
  });
});
