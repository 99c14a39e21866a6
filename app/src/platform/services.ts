import type { ComponentType } from 'react';
import type { PurchaseProvider } from './purchases';

/** Where session tokens are kept. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface AppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  /** Null if the manager backs out. */
  signIn(
    nonce: string,
  ): Promise<{ identityToken: string; authorizationCode: string | null } | null>;
}

export interface Reminder {
  at: Date;
  title: string;
  body: string;
}

export interface Reminders {
  askPermission(): Promise<boolean>;
  /** Replaces all that were scheduled before. */
  schedule(reminders: Reminder[]): Promise<void>;
}

export interface Sharing {
  text(message: string): Promise<void>;
  file(name: string, json: string): Promise<void>;
  /** Deletes what `file` wrote, which the receiving app may read after the share sheet has closed. */
  deleteFiles(): Promise<void>;
}

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  /** Without it, crashes are not reported even with consent. */
  sentryDsn: string | undefined;
  secrets: SecretStore;
  purchases: PurchaseProvider;
  /** Null where Sign in with Apple doesn't exist. */
  apple: AppleSignIn | null;
  reminders: Reminders;
  sharing: Sharing;
  /** Tells of each change of the network. Returns the way to stop. */
  watchNetwork(listener: (connected: boolean) => void): () => void;
}
