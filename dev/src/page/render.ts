import type { Tier } from '@fba/core/api/fields';
import type { League } from '@fba/core/api/league';
import { TIER_NAMES } from '@fba/core/rules/plans';
import type { Event } from '@sentry/core';
import { escape } from 'es-toolkit';
import type { CaughtMail } from '../stand-ins/mail';
import type { FarEnds } from '../stand-ins/start';
import type { Subscription } from '../stand-ins/subscription';
import type { Action } from './actions';

const SHOWN = 20;
const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 46rem; margin: 2rem auto; padding: 0 1rem }
  h2 { font-size: 1.1rem; margin: 1.75rem 0 .25rem }
  p { margin: .4rem 0 }
  button { font: inherit; padding: .4rem .8rem; margin: .2rem .4rem .2rem 0 }
  pre { white-space: pre-wrap; overflow-wrap: anywhere }
  [role=status] { padding: .6rem .9rem; background: #8882; border-left: 4px solid }`;

interface PageView extends Pick<FarEnds, 'mail' | 'sentry' | 'stores'> {
  appUrl: string;
  now: number;
  league: League;
  /** The demo managers that this database has. */
  tiers: Tier[];
  /** By account id. */
  emails: Map<string, string | null>;
  actions: Record<string, Action>;
  notice: string | undefined;
}

const timeOf = ({ league }: PageView, time: number): string =>
  new Date(time).toLocaleString('en-GB', {
    timeZone: league.season.timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });

const newestFirst = <Item>(items: Item[], show: (item: Item, index: number) => string): string =>
  items.slice(-SHOWN).reverse().map(show).join('') || '<p>None yet.</p>';

function buttons({ actions }: PageView, section: Action['section'], accountId = ''): string {
  const query = accountId && `?account=${encodeURIComponent(accountId)}`;
  const shown = Object.entries(actions)
    .filter(([, action]) => action.section === section)
    .map(([name, { label }]) => `<button formaction="/actions/${name}${query}">${label}</button>`);
  return `<form method="post">${shown.join('')}</form>`;
}

function signIn({ appUrl, tiers }: PageView): string {
  const links = tiers.map(
    (tier) => `<li><a href="/sign-in/${tier}">Sign in as the ${TIER_NAMES[tier]} manager</a>`,
  );
  return `<ul>${links.join('')}<li><a href="${appUrl}">Open the app</a> and sign in with any address: its mail shows here</ul>`;
}

function season(view: PageView): string {
  const { label, timeZone } = view.league.season;
  const next = view.league.rounds.find((round) => round.state !== 'processed');
  const standing = next
    ? `Round ${next.number} is ${next.state}, with its deadline on ${timeOf(view, Date.parse(next.deadline))}.`
    : 'No round is left to play.';
  const clock = `${label}. The clock says ${timeOf(view, view.now)} (${timeZone}).`;
  return `<p>${escape(clock)}<br>${standing}</p>${buttons(view, 'season')}`;
}

function mailItem(view: PageView, { to, subject, text, time }: CaughtMail, open: boolean): string {
  const body = escape(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  const summary = escape(`${timeOf(view, time)}, to ${to}: ${subject}`);
  return `<details${open ? ' open' : ''}><summary>${summary}</summary><pre>${body}</pre></details>`;
}

function subscriptionItem(view: PageView, { current, renewsAs, graceUntil }: Subscription): string {
  const { accountId = '', productId, trial, refundedAt, end } = current;
  const facts = [
    productId,
    trial && 'trial',
    refundedAt ? 'refunded' : `${view.now < end ? 'until' : 'ended'} ${timeOf(view, end)}`,
    graceUntil && 'payment failed',
    renewsAs && `renews as ${renewsAs}`,
  ];
  const summary = `${view.emails.get(accountId) ?? accountId}: ${facts.filter(Boolean).join('; ')}`;
  return `<p>${escape(summary)}</p>${buttons(view, 'subscription', accountId)}`;
}

function crashItem(event: Event): string {
  const { type, value } = event.exception?.values?.at(-1) ?? {};
  const summary = escape(type ? `${type}: ${value}` : (event.message ?? 'Event'));
  return `<details><summary>${summary}</summary><pre>${escape(JSON.stringify(event, null, 2))}</pre></details>`;
}

export const renderPage = (view: PageView): string => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Dev page</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<h1>Dev page</h1>
${view.notice ? `<p role="status">${escape(view.notice)}</p>` : ''}
<h2>Sign in</h2>${signIn(view)}
<h2>Season</h2>${season(view)}
<h2>Caught mail</h2>${newestFirst(view.mail.caught, (mail, index) => mailItem(view, mail, index === 0))}
<p><a href="/">Check again</a></p>
<h2>Store</h2>${buttons(view, 'store')}
<h2>Subscriptions bought since the start</h2>${newestFirst(view.stores.subscriptions, (one) => subscriptionItem(view, one))}
<h2>Crash events from the app</h2>${newestFirst(view.sentry.app, crashItem)}
<h2>Crash events from the server</h2>${newestFirst(view.sentry.server, crashItem)}
</html>`;
