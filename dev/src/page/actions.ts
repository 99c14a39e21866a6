import { millisecondsInDay } from 'date-fns/constants';
import type { Clock } from '../clock';
import type { RoundControls } from '../rounds';
import type { Stores } from '../stand-ins/stores';

/** A button of the dev page. Those of `subscription` stand beside each account that has bought. */
export interface Action {
  section: 'season' | 'store' | 'subscription';
  label: string;
  /** May say in a sentence what it did. */
  run(accountId: string): Promise<string | void> | void;
}

/** By the name in their path, `POST /actions/:name`. */
export const createActions = (
  rounds: RoundControls,
  clock: Clock,
  stores: Stores,
): Record<string, Action> => ({
  'pass-deadline': { section: 'season', label: 'Pass the deadline', run: rounds.passDeadline },
  'next-day': {
    section: 'season',
    label: 'Move on a day',
    run: () => clock.set(clock.now() + millisecondsInDay),
  },
  'play-round': { section: 'season', label: 'Play the next round', run: rounds.playNextRound },
  'import-files': {
    section: 'season',
    label: 'Import the files in import/',
    run: rounds.importFiles,
  },
  'refuse-purchase': {
    section: 'store',
    label: 'Refuse the next purchase',
    run: () => stores.endNextPurchase({ status: 'refused', message: 'Your card was declined.' }),
  },
  'hold-purchase': {
    section: 'store',
    label: 'Leave the next purchase pending',
    run: () => stores.endNextPurchase({ status: 'pending' }),
  },
  approve: { section: 'store', label: 'Approve pending purchases', run: stores.approve },
  renew: { section: 'subscription', label: 'Renew', run: stores.renew },
  cancel: { section: 'subscription', label: 'Cancel renewal', run: stores.cancel },
  'fail-payment': { section: 'subscription', label: 'Fail the payment', run: stores.failPayment },
  lapse: { section: 'subscription', label: 'Lapse', run: stores.lapse },
  refund: { section: 'subscription', label: 'Refund', run: stores.refund },
});
