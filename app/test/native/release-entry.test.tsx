import { fork } from 'node:child_process';
import { once } from 'node:events';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { File } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

const { NativeModulesProxy } = jest.requireMock('expo-modules-core');

configure({ asyncUtilTimeout: 30_000 });
/** A query walks the whole tree, and at the default interval it leaves background renders no time. */
const WAIT_OPTIONS = { interval: 200 };

let serverProcess, serverExit, server, App;

function launchApp(path) {
  getLinkingURL.mockReturnValue(path && `fba://${path}`);
  render(<App />);
}

const pressText = async (text) =>
  fireEvent.press((await screen.findAllByText(text, {}, WAIT_OPTIONS)).at(-1));
const pressLabel = async (label) =>
  fireEvent.press((await screen.findAllByLabelText(label, {}, WAIT_OPTIONS))[0]);
const expectText = async (text) =>
  expect((await screen.findAllByText(text, {}, WAIT_OPTIONS))[0]).toBeOnTheScreen();

beforeAll(async () => {
  // Real responses and timers update the app at any time, so updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // Each platform takes one of the two scoring rules, so that both courts are rendered.
  const data = Platform.OS === 'ios' ? 'demo' : 'bench';
  serverProcess = fork(require.resolve('./server-process.ts'), [data], {
    execArgv: ['--import', 'tsx'],
  });
  serverExit = once(serverProcess, 'exit');
  [server] = await Promise.race([once(serverProcess, 'message'), serverExit]);
  expect(serverProcess.exitCode).toBeNull();
  process.env.EXPO_PUBLIC_API_URL = server.apiUrl;
  process.env.EXPO_PUBLIC_SENTRY_DSN = server.sentryDsn;
  jest.requireActual('../../index');
  [App] = registerRootComponent.mock.lastCall;
}, 300_000);

afterAll(async () => {
  serverProcess.disconnect();
  await serverExit;
});

const consoleError = jest.spyOn(console, 'error');
beforeEach(() => void consoleError.mockClear());
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test('a first launch shows Welcome, with Apple’s button on iOS only', async () => {
  launchApp();
  await expectText('Browse without an account');
  expect(screen.UNSAFE_queryAllByType(AppleAuthenticationButton)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

describe('signed in by the mailed link', () => {
  beforeAll(async () => {
    launchApp(`sign-in?token=${server.signInToken}`);
    await expectText('Points per round');
    screen.unmount();
  });

  test.each([
    ['My Team', 'Points per round'],
    ['Creator', 'Run Optimizer'],
    ['Drafts', 'No drafts yet'],
    ['Players', 'Coaches'],
    ['Insights', 'Captain picks'],
    ['Settings', 'ultra@example.com'],
  ])('the %s tab renders', async (tab, expectedText) => {
    launchApp('settings');
    await pressText(tab);
    await expectText(expectedText);
  });

  test.each([
    ['player', 'players', 'Game log'],
    ['coach', 'coaches', 'Coach analytics'],
    ['team', 'teams', 'Roster'],
  ])('a link opens a %s', async (path, collection, expectedText) => {
    const [{ id, name }] = server.league[collection];
    launchApp(`${path}/${id}`);
    await expectText(name);
    await expectText(expectedText);
  });

  test.each([
    ['plans', 'Restore purchases'],
    ['track-record', /^Round 20/],
  ])('a link opens %s', async (path, expectedText) => {
    launchApp(path);
    await expectText(expectedText);
  });

  test('a tile of the Creator opens the Picker', async () => {
    launchApp('creator');
    await pressLabel(/, guard/);
    await expectText('Filters');
  });

  test('My Team opens record mode', async () => {
    launchApp('my-team');
    await pressText(/^Edit/);
    await expectText('Save as fielded');
  });

  test('the Optimizer shows a result', async () => {
    launchApp('creator');
    await pressText('Run Optimizer');
    expect(await screen.findByLabelText('Result')).toBeOnTheScreen();
  });

  test('a locked draft goes to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    launchApp('creator');
    for (const text of [
      'Save as draft',
      'View',
      'Lock',
      'Lock it',
      'See the moves to make',
      'Share',
    ])
      await pressText(text);
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Captain') });
  });

  test('a player’s page opens the comparison', async () => {
    launchApp(`player/${server.league.players[0].id}`);
    await pressText('Compare');
    await expectText('Add a player');
  });

  test('the reminder schedules a notification for each deadline to come', async () => {
    const { ExpoNotificationPermissionsModule, ExpoNotificationScheduler } = NativeModulesProxy;
    ExpoNotificationPermissionsModule.requestPermissionsAsync.mockResolvedValue({ granted: true });
    let scheduledCount = 0;
    ExpoNotificationScheduler.scheduleNotificationAsync.mockImplementation(async () => {
      scheduledCount++;
    });
    ExpoNotificationScheduler.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
      scheduledCount = 0;
    });
    launchApp('settings');
    await pressText('Deadline reminder');
    const upcomingRounds = server.league.rounds.filter(({ state }) => state === 'upcoming');
    await waitFor(() => expect(scheduledCount).toBe(upcomingRounds.length));
  });

  test('with consent, an uncaught error is reported with no personal field', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const findEnvelope = () =>
      fetchSpy.mock.calls.find(([url]) => url.includes('/sentry/'))?.[1].body;
    ErrorUtils.setGlobalHandler(() => {});
    launchApp('settings');
    await pressText('Share usage and crash data');
    await screen.findByRole('switch', { name: /Share usage/, checked: true });
    ErrorUtils.reportError(new Error('staged error'));
    await waitFor(() => expect(findEnvelope()).toContain('staged error'));
    expect(findEnvelope()).not.toMatch(/"(user|request|breadcrumbs|device)":|ultra@example/);
  });

  test('the export shares a file, which signing out deletes', async () => {
    const { shareAsync } = NativeModulesProxy.ExpoSharing;
    launchApp('settings');
    await pressText('Export my data');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const file = new File(shareAsync.mock.calls[0][0]);
    expect(JSON.parse(await file.text()).user.email).toBe('ultra@example.com');
    await pressText('Sign out');
    await expectText('Browse without an account');
    expect(file.exists).toBe(false);
  });
});
