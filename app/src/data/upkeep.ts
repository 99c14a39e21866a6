import { useEffect } from 'react';
import { AppState } from 'react-native';
import { deliver } from './delivery';
import { prunePremium } from './forecasts';
import type { Runtime } from './runtime';
import { useDevice, useRuntime, useSession, useTier } from './runtime-context';
import { useSeason } from './season';

const REFRESH_MS = 5 * 60_000;
const OFFLINE_RETRY_MS = 15_000;
const REMINDER_LEAD_MS = 2 * 60 * 60_000;

/** Ticks the clock, and refreshes now and then, on return to the app, and when the server is back. */
export function keepFresh({
  services,
  session,
  queries,
  clock,
  online,
  refresh,
  syncAccount,
  count,
}: Runtime): () => void {
  const timers = [
    setInterval(() => clock.ticks.setState(clock.now()), 1000),
    setInterval(refresh, REFRESH_MS),
    setInterval(() => online.getState() || refresh(), OFFLINE_RETRY_MS),
  ];
  const appState = AppState.addEventListener('change', (state) => state === 'active' && refresh());
  const stopNetwork = services.watchNetwork((connected) =>
    connected ? refresh() : online.setState(false),
  );
  // A delivery that fails is tried again at the next sync.
  const stopPurchases = services.purchases.onPurchase((purchase) =>
    deliver(session, queries, purchase).catch(() => undefined),
  );
  void syncAccount();
  count('app-opened');
  return () => {
    timers.forEach(clearInterval);
    appState.remove();
    stopNetwork();
    stopPurchases();
  };
}

/** Keeps the phone's paid data and reminders in step with the account and the season. */
export function Upkeep(): null {
  const { queries, services, monitoring, syncAccount } = useRuntime();
  const { league, lastStarted, hasStarted } = useSeason();
  const user = useSession((session) => session.user);
  const tier = useTier();
  const remind = useDevice(({ reminders }) => reminders);
  const offset = useDevice(({ clockOffset }) => clockOffset);

  useEffect(() => {
    prunePremium(queries, {
      userId: user?.id,
      tier,
      seasonId: league.season.id,
      fromRound: lastStarted?.number ?? 0,
    });
  }, [queries, user?.id, tier, league.season.id, lastStarted?.number]);

  // A plan that runs out by the clock has usually been renewed.
  const ranOut = user !== null && user.tier !== tier;
  useEffect(() => {
    if (ranOut) void syncAccount();
  }, [ranOut, syncAccount]);

  useEffect(() => {
    const reminders = league.rounds
      .filter((round) => remind && !hasStarted(round))
      .map(({ number, deadline }) => ({
        at: new Date(Date.parse(deadline) - offset - REMINDER_LEAD_MS),
        title: `Round ${number} locks in two hours`,
        body: 'Check the injury list, your trades and your captain.',
      }));
    services.reminders
      .schedule(reminders.filter(({ at }) => at.getTime() > Date.now()))
      .catch(monitoring.report);
  }, [services, monitoring, league.rounds, hasStarted, remind, offset]);

  return null;
}
