import { PRODUCTS } from '@fba/core/api/subscriptions';
import { SESSION_IDLE_DAYS } from '../accounts/sessions';
import { EDIT_MEMORY_DAYS, OPTIMIZER_RUN_DAYS } from '../clean-up';

const CONTACT = `
<h2>Contact</h2>
<p>Write to the address that our sign-in mails come from, or to the one on the app’s page in the
store, which also names who runs the app.</p>`;

export const TERMS = `
<p>This app helps you plan a fantasy basketball team. It is independent: no league, club or fantasy
game runs or endorses it, and it changes nothing in the game that you play. You make your trades
there yourself.</p>
<h2>Forecasts</h2>
<p>Projections and advice are estimates, and can be wrong. Prices, injuries and deadlines can be out
of date: the game’s own figures are the ones that count.</p>
<h2>Subscriptions</h2>
<ul>
<li>Pro and Ultra are billed by your phone’s app store, weekly, monthly or yearly, at the price
shown before you buy. They renew until you cancel them in the store, at least 24 hours before the
period ends.</li>
<li>New subscribers to a monthly or yearly plan get ${PRODUCTS.pro_monthly.trialDays} days free. Billing starts
when those end, unless you cancel.</li>
<li>An upgrade starts at once, a downgrade at the next renewal. The store decides on refunds.</li>
<li>When a plan ends, your teams and drafts stay readable.</li>
<li>Deleting the app or your account does not cancel a subscription.</li>
</ul>
<h2>Your account</h2>
<p>It is for your own use. Don’t resell the forecasts or disturb the service. You can delete the
account in Settings at any time. These terms take away none of your rights as a consumer.</p>
${CONTACT}`;

export const PRIVACY = `
<p>We keep what the app needs in order to work for you. There are no ads, and we sell nothing about
you. Player and team pages need no account.</p>
<h2>What we keep</h2>
<ul>
<li>Your e-mail address and, if you sign in with Apple, the id and token that Apple gives us for you.</li>
<li>Your teams and drafts. The ids of your edits and deleted drafts stay for ${EDIT_MEMORY_DAYS} days,
so that a phone that was offline can catch up.</li>
<li>Your Optimizer runs, for ${OPTIMIZER_RUN_DAYS} days at most.</li>
<li>Your purchases: the plan, its dates and the store’s id for it. We never see how you pay.</li>
<li>Each sign-in, until you sign out or leave it unused for ${SESSION_IDLE_DAYS} days. An unused
sign-in mail is forgotten after about a day.</li>
</ul>
<p>Your IP address is held in memory to limit abuse. The server’s logs hold neither it nor your
e-mail address.</p>
<h2>Only if you opt in</h2>
<p>The app then sends crash reports to Sentry, without your name, address or account, and tells us
of a few events, such as a draft being saved. Of those we keep only each day’s total for all
managers. Switch this off in Settings, and it stops.</p>
<h2>Who else is involved</h2>
<p>Our hosting and mail providers, and Apple or Google when you sign in or buy through them. Faults
of our server may be reported to Sentry, with nothing that names you.</p>
<h2>Export and deletion</h2>
<p>In Settings you can export your data or delete your account. Deletion takes effect at once, though
backups hold a copy until they are replaced. The store’s record of a refunded or replaced purchase
stays, as does what the store tells us later of a subscription that it still bills. Both are tied to
no account, and are deleted a month after their period ends.</p>
${CONTACT}`;
