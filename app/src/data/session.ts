import type { SignedIn, User } from '@fba/core/api/accounts';
import { Refused } from '@fba/core/api/refusals';
import { routes } from '@fba/core/api/routes';
import { replaceEqualDeep } from '@tanstack/react-query';
import { limitAsync } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SecretStore } from '../platform/services';
import { isRefusal, type Call } from './client';
import type { Device } from './device';
import { openOutbox, type Outbox } from './outbox';
import { keysUnder, openStored, storageKey, type Storage, type Stored } from './stored';
import { EMPTY_WORKBENCH, type Workbench } from './workbench';

export interface SessionState {
  /** Null for a guest. */
  user: User | null;
  /** Null for a guest, and for a user whose session has ended. */
  token: string | null;
  outbox: Outbox | null;
  workbench: Stored<Workbench>;
}

export interface Session {
  state: StoreApi<SessionState>;
  /** Calls the server as whoever is signed in. */
  call: Call;
  signIn(signedIn: SignedIn): Promise<void>;
  /** Stores the result of `fetchUser`. Calls run serially, so no stale response overwrites a newer one. */
  updateUser(fetchUser: () => Promise<User>): Promise<void>;
  /** Clears the account from the phone, except unsent edits and unsaved work on a court. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

interface SessionOptions {
  client: Call;
  storage: Storage;
  secrets: SecretStore;
  device: Stored<Device>;
  now: () => number;
  newId: () => string;
}

/** Named by its user, so that no interruption can pair one account's edits with another's token. */
const tokenKey = ({ id }: User): string => `session.${id}`;

const workbenchKey = ({ id }: User): string => storageKey('account', id, 'workbench');

export async function openSession({
  client,
  storage,
  secrets,
  device,
  now,
  newId,
}: SessionOptions): Promise<Session> {
  const callAs =
    (userId: string | undefined): Call =>
    async (name, options) => {
      const { user, token } = state.getState();
      if (routes[name].access === 'public') return client(name, options);
      if (!token || !user || user.id !== userId)
        throw new Refused('signed-out', 'Sign in to continue.');
      try {
        return await client(name, { ...options, token });
      } catch (error) {
        if (isRefusal(error, 'signed-out') && state.getState().token === token) {
          state.setState({ token: null });
          await secrets.remove(tokenKey(user));
        }
        throw error;
      }
    };
  const call: Call = (name, options) => callAs(state.getState().user?.id)(name, options);

  const guestWorkbench = await openStored(
    storage,
    storageKey('guest', 'workbench'),
    EMPTY_WORKBENCH,
  );
  const guest: SessionState = { user: null, token: null, outbox: null, workbench: guestWorkbench };

  async function openAccount(user: User): Promise<SessionState> {
    const [token, outbox, workbench] = await Promise.all([
      secrets.get(tokenKey(user)),
      openOutbox({ storage, userId: user.id, call: callAs(user.id), now, newId }),
      openStored(storage, workbenchKey(user), EMPTY_WORKBENCH),
    ]);
    return { user, token, outbox, workbench };
  }

  const known = device.getState().user;
  const initial = known ? await openAccount(known) : guest;
  const state = createStore(() => initial);

  async function leave(keepUnsent: boolean): Promise<void> {
    const { user, outbox, workbench } = state.getState();
    if (!user || !outbox) return;
    state.setState(guest);
    await device.update(() => ({
      user: null,
      consent: false,
      consentUnsent: false,
      reminders: false,
    }));
    await Promise.all([secrets.remove(tokenKey(user)), outbox.close()]);
    const { queue, refused } = outbox.state.getState();
    if (keepUnsent && queue.length + refused.length > 0) return;
    const { plan, records } = workbench.getState();
    const keepsWorkbench = keepUnsent && (plan !== null || Object.values(records).some(Boolean));
    const keys = await keysUnder(storage, 'account', user.id);
    await storage.multiRemove(keys.filter((key) => !keepsWorkbench || key !== workbenchKey(user)));
  }

  async function updateUser(fetchUser: () => Promise<User>): Promise<void> {
    const fetched = await fetchUser();
    if (state.getState().user?.id !== fetched.id) return;
    const user = replaceEqualDeep(state.getState().user, fetched);
    state.setState({ user });
    await device.update(({ consent, consentUnsent }) =>
      consentUnsent
        ? { user, consentUnsent: consent !== user.analyticsConsent }
        : { user, consent: consent && user.analyticsConsent },
    );
  }

  return {
    state,
    call,
    async signIn({ sessionToken, user }) {
      const { consent, consentUnsent } = device.getState();
      const returning = state.getState().user?.id === user.id;
      if (!returning) await leave(true);
      await secrets.set(tokenKey(user), sessionToken);
      const account = returning ? state.getState() : await openAccount(user);
      const { plan, records } = guestWorkbench.getState();
      await account.workbench.update((own) => ({
        plan: plan ?? own.plan,
        records: { ...own.records, ...records },
      }));
      await guestWorkbench.update(() => EMPTY_WORKBENCH);
      await device.update(() => ({
        user,
        welcomed: true,
        consentUnsent,
        consent: consentUnsent ? consent : user.analyticsConsent,
      }));
      state.setState({ ...account, user, token: sessionToken });
    },
    updateUser: limitAsync(updateUser, 1),
    async signOut() {
      // Offline, the token is gone from the phone all the same, and its row expires unused.
      call('signOut').catch(() => undefined);
      await leave(true);
    },
    async deleteAccount() {
      await call('deleteAccount');
      await leave(false);
    },
  };
}
