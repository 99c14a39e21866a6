import type { User } from '@fba/core/api/accounts';

/** What the phone remembers apart from lineups and cached data. */
export interface Device {
  /** The account as last known. It stays when its session expires, for the read-only view. */
  user: User | null;
  /** Past the Welcome screen, as a guest or signed in. */
  welcomed: boolean;
  consent: boolean;
  /** The server has yet to hear of the last change of consent. */
  consentUnsent: boolean;
  appearance: 'system' | 'light' | 'dark';
  reminders: boolean;
  /** The server's time less the phone's, in milliseconds. */
  clockOffset: number;
  /** When the season was last fetched. */
  lastUpdated: number | null;
}

export const NEW_DEVICE: Device = {
  user: null,
  welcomed: false,
  consent: false,
  consentUnsent: false,
  appearance: 'system',
  reminders: false,
  clockOffset: 0,
  lastUpdated: null,
};
