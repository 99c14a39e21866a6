import { fetchLeague } from './api';
import {
  getButton,
  getCheckbox,
  getCourtTiles,
  getGroup,
  getHeading,
  getNotice,
  getRadio,
  getResultRows,
} from './locators';
import { openTab, readStat, resumeApp } from './steps';
import { expect, test } from './support/fixtures';

test('a guest’s search ignores case and accents', async ({ page, world }) => {
  const { name } = (await fetchLeague(world)).players.find(({ name }) =>
    /^\S+ \w+ı\w+$/.test(name),
  );
  await page.goto('/');
  await getButton(page, 'Browse without an account').click();
  await openTab(page, 'Players');
  await page.getByRole('searchbox').fill(name.split(' ')[1].replace('ı', 'i').toUpperCase());
  await expect(getResultRows(page).filter({ hasText: name })).toBeVisible();
});

test('the position and club filters combine', async ({ page, world }) => {
  const { players, teams } = await fetchLeague(world);
  const expectedNames = players
    .filter(({ teamId, position }) => teamId === teams[0].id && position === 'center')
    .sort((a, b) => b.stats.average - a.stats.average)
    .map(({ name }) => new RegExp(name));
  await page.goto('/players');
  await getCheckbox(page, 'Centers').click();
  await getButton(page, 'Filters · 1').click();
  await page.getByRole('checkbox', { name: teams[0].name }).click();
  await getButton(page, 'Done').click();
  await expect(getResultRows(page)).toHaveText(expectedNames);
});

test('sorting by highest price lists the most expensive player first', async ({ page, world }) => {
  const maxPrice = Math.max(...(await fetchLeague(world)).players.map(({ price }) => price));
  await page.goto('/players');
  await getButton(page, 'Sort by: Average').click();
  await getButton(page, 'Lowest price').click();
  await expect(getResultRows(page).first()).toContainText(' 4.0 cr');
  await getButton(page, 'Sort by: Lowest price').click();
  await getButton(page, 'Highest price').click();
  await expect(getResultRows(page).first()).toContainText(`${maxPrice.toFixed(1)} cr`);
});

test('a link opens a player’s page, with his points per 40 minutes', async ({ page, world }) => {
  const player = (await fetchLeague(world)).players.find(({ stats }) => stats.games > 10);
  const lines = await world.db
    .selectFrom('statLines')
    .selectAll()
    .where('playerId', '=', player.id)
    .execute();
  const sumColumn = (column) => lines.reduce((sum, line) => sum + line[column], 0);
  await page.goto(`/player/${player.id}`);
  await expect(getHeading(page, player.name)).toBeVisible();
  await getRadio(page, 'Per 40').click();
  await expect
    .poll(() => readStat(page, 'PTS'))
    .toBeCloseTo((40 * sumColumn('points')) / sumColumn('minutes'), 1);
});

test('a player’s chart shows his last ten rounds, missed games included', async ({
  page,
  world,
}) => {
  const { members } = (await world.call('history')).body;
  const getPlayedRounds = ({ log }) => log.map(([round]) => round);
  const { id, points } = members.find(
    (member) => getPlayedRounds(member).includes(11) && !getPlayedRounds(member).includes(20),
  );
  await page.goto(`/player/${id}`);
  await expect(getGroup(page, 'Points by round').getByRole('img')).toHaveAccessibleName(
    new RegExp(`^round 11: ${points[10].toFixed(1).replace('-', '−')}, .* round 20: did not play$`),
  );
});

test('a link opens a team’s page, where Pro sees coach analytics locked', async ({
  page,
  world,
  signInAsManager,
}) => {
  await signInAsManager('pro');
  await expect(getCourtTiles(page)).toHaveCount(11);
  const [team] = (await fetchLeague(world)).teams;
  await page.goto(`/team/${team.id}`);
  await expect(getGroup(page, 'Defense by position')).toContainText(/#\d+Guards/);
  await getRadio(page, 'Coach').click();
  await expect(getButton(getGroup(page, 'Coach analytics'), 'Upgrade to Ultra')).toBeVisible();
});

test('Insights waits for the live round to be processed', async ({
  page,
  world,
  signInAsManager,
}) => {
  await signInAsManager('pro');
  await openTab(page, 'Insights');
  await expect(getHeading(page, 'Captain picks')).toBeVisible();
  await world.passDeadline();
  await resumeApp(page);
  await expect(getNotice(page, 'Projections arrive after round 21 is processed')).toBeVisible();
});

test('scrolling the list renders players beyond the first screen', async ({ page, world }) => {
  const { players } = await fetchLeague(world);
  const { name } = players.sort((a, b) => b.stats.average - a.stats.average)[30];
  await page.goto('/players');
  const rows = getResultRows(page);
  await expect
    .poll(async () => {
      await rows.last().evaluate((row) => row.scrollIntoView());
      return rows.filter({ hasText: name }).count();
    })
    .toBe(1);
});
