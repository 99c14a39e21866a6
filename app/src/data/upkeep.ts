import { useEffect } from 'react';
import { AppState } from 'react-native';
import { moment } from '../ui/format';
import { deliverPurchase } from './delivery';
import { prunePremium } from './forecasts';
import type { Runtime } from './runtime';
import { useDevice, useRuntime, useSession, useTier } from './runtime-context';
import { useSeason } from './season';

const MINUTE_MS = 60_000;
const REFRESH_MS = 5 * MINUTE_MS;
const OFFLINE_RETRY_MS = 15_000;
const REMINDER_LEAD_MS = 120 * MINUTE_MS;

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
    setInterval(clock.tick, 1000),
    setInterval(refresh, REFRESH_MS),
    setInterval(() => online.getState() || refresh(), OFFLINE_RETRY_MS),
  ];
  const appState = AppState.addEventListener('change', (state) => state === 'active' && refresh());
  const stopNetwork = services.watchNetwork((connected) =>
    connected ? refresh() : online.setState(false),
  );
  // A delivery that fails is tried again at the next sync.
  const stopPurchases = services.purchases.onPurchase((purchase) =>
    deliverPurchase(session, queries, purchase).catch(() => undefined),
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
  const offsetMinutes = useDevice(({ clockOffset }) => Math.round(clockOffset / MINUTE_MS));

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
      .filter((round) => remind && !league.sample && !hasStarted(round))
      .map(({ number, deadline }) => ({
        at: new Date(Date.parse(deadline) - offsetMinutes * MINUTE_MS - REMINDER_LEAD_MS),
        // Android may deliver it late, so the text gives the deadline and not the time left.
        title: `Round ${number} locks ${moment(deadline)}`,
        body: 'Check the injury list, your trades and your captain.',
      }));
    services.reminders
      .schedule(reminders.filter(({ at }) => at.getTime() > Date.now()))
      .catch(monitoring.report);
  }, [services, monitoring, league.rounds, league.sample, hasStarted, remind, offsetMinutes]);

  return null;
}
