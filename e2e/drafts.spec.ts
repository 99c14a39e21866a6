import { writeFile } from 'node:fs/promises';
import { ingest } from '../server/src/ingestion/ingest';
import { createDrafts, fetchDrafts, fetchLeague } from './api';
import { getButton, getCourtTile, getGroup, getResultRows } from './locators';
import { lockDraft, openTab, resumeApp, runDraftAction } from './steps';
import { expect, test } from './support/fixtures';

let account;

test.beforeEach(async ({ page, world }) => {
  account = await world.demoManager('pro');
  await createDrafts(world, account, ['A', 'B']);
  await world.openAs(page, account);
  await openTab(page, 'Drafts');
});

async function fetchDraftNames(world) {
  return (await fetchDrafts(world, account)).map(({ name }) => name);
}

/** Replaces `tradeCount` players of draft A with the cheapest ones, as another device would. */
async function tradeInDraft(page, world, tradeCount) {
  const [draft] = await fetchDrafts(world, account);
  const { players } = await fetchLeague(world);
  const cheapPlayers = players
    .filter(({ stats }) => stats.games > 10)
    .sort((a, b) => a.price - b.price);
  const playerIds = [...draft.playerIds];
  const trades = [];
  for (let index = 0; index < tradeCount; index++) {
    const sold = players.find(({ id }) => id === playerIds[index]);
    const bought = cheapPlayers.find(
      ({ id, position }) =>
        position === sold.position && ![...playerIds, ...draft.playerIds].includes(id),
    );
    playerIds[index] = bought.id;
    trades.push({ sold, bought });
  }
  const { status } = await world.call('saveLineup', {
    as: account,
    params: { id: draft.id },
    input: { ...draft, playerIds, captainId: playerIds[0], updatedAt: undefined },
  });
  expect(status).toBe(200);
  await resumeApp(page);
  return trades;
}

test('a renamed draft keeps markup and quotes as text', async ({ page, world }) => {
  const name = `<b>O'Neal</b> & "co"`;
  await runDraftAction(page, 'A', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save name').click();
  await expect(getGroup(page, name)).toContainText(name);
  await expect.poll(() => fetchDraftNames(world)).toEqual([name, 'B']);
});

test('a duplicate counts against the draft limit', async ({ page, world }) => {
  await runDraftAction(page, 'A', 'Duplicate');
  await expect(page.getByText('3 of 5 drafts')).toBeVisible();
  await expect.poll(() => fetchDraftNames(world)).toEqual(['A', 'B', 'A copy']);
});

test('Undo restores a deleted draft', async ({ page, world }) => {
  await runDraftAction(page, 'A', 'Delete');
  await expect.poll(() => fetchDraftNames(world)).toEqual(['B']);
  await getButton(page, 'Undo').click();
  await expect.poll(() => fetchDraftNames(world)).toEqual(['A', 'B']);
});

test('dragging a draft reorders the list', async ({ page, world }) => {
  const handle = getButton(getGroup(page, 'A'), 'Drag to reorder');
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  const { height } = await getGroup(page, 'B').boundingBox();
  await page.mouse.down();
  await expect(handle).toHaveAttribute('aria-busy', 'true');
  await page.mouse.move(x + 20, y + height + 40, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => fetchDraftNames(world)).toEqual(['B', 'A']);
});

test('the comparison shows the sum of the projections, with the captain doubled', async ({
  page,
  world,
}) => {
  await tradeInDraft(page, world, 1);
  const { projections } = (await world.call('projections', { as: account, params: { round: 21 } }))
    .body;
  const expectedTotals = (await fetchDrafts(world, account)).map((draft) =>
    [...draft.playerIds, draft.coachId, draft.captainId]
      .map((id) => projections.find(({ entityId }) => entityId === id).expectedPoints)
      .reduce((sum, points) => sum + points),
  );
  await expect(getGroup(page, 'A')).toContainText('In: ');
  await getButton(page, 'Compare').click();
  const cells = page.getByRole('row', { name: 'Expected points' }).getByRole('cell');
  await expect(cells).toHaveText(expectedTotals.map((total) => (total + 1e-6).toFixed(1)));
});

test('a draft over the trade limit cannot be locked', async ({ page, world }) => {
  await tradeInDraft(page, world, 6);
  await expect(getGroup(page, 'A')).toContainText('6 trades, and this round allows 5');
  await getButton(getGroup(page, 'A'), 'Lock').click();
  await expect(page.getByRole('alert').filter({ hasText: 'but not locked' })).toBeVisible();
  await expect(getButton(page, 'Lock it')).toBeHidden();
});

test('a locked draft is shared as the list of moves', async ({ page, context, world }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const [{ sold, bought }] = await tradeInDraft(page, world, 1);
  await expect(getGroup(page, 'A')).toContainText('In: ');
  await lockDraft(page, 'A');
  await getButton(page, 'See the moves to make').click();
  await getButton(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`Round 21: A\nOut ${sold.name}, in ${bought.name}\nCaptain: ${bought.name}`);
});

test('a locked draft warns when its captain is listed out', async ({ page, world }, testInfo) => {
  await lockDraft(page, 'A');
  const [{ captainId }] = await fetchDrafts(world, account);
  const path = testInfo.outputPath('injuries.csv');
  await writeFile(path, `round,playerId,status,note\n21,${captainId},out,Ankle\n`);
  expect(await ingest(world.db, [path], { now: world.clock.now() })).toMatchObject({ ok: true });
  await resumeApp(page);
  await expect(getGroup(page, 'A')).toContainText(/Locked.*Captain .* is out \(ankle\)/s);
});

test('a locked draft that is updated past the trade limit is unlocked', async ({ page, world }) => {
  await tradeInDraft(page, world, 5);
  await expect(getGroup(page, 'A')).toContainText('5 trades');
  await lockDraft(page, 'A');
  await getButton(getGroup(page, 'A'), 'Open in Creator').click();
  await getCourtTile(page, ', coach').click();
  await getResultRows(page).first().click();
  await getButton(page, 'Save as draft').click();
  await getButton(page, /^Unlock and update “A”/).click();
  await openTab(page, 'Drafts');
  await expect(getGroup(page, 'A')).toContainText(/6 trades.*Saved/);
});
