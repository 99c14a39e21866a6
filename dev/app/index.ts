import { createApp } from '@fba/app/src/create-app';
import { registerRootComponent } from 'expo';
import { browserServices } from './browser-services';
import { localApple } from './local-apple';
import { localPurchases } from './local-purchases';

declare global {
  /** Set by a browser test, whose servers are on ports of its own. */
  var DEV_ADDRESSES: { api: string; standIns: string } | undefined;
}

const { api, standIns } = globalThis.DEV_ADDRESSES ?? {
  api: process.env.EXPO_PUBLIC_API_URL ?? '',
  standIns: process.env.EXPO_PUBLIC_STAND_INS_URL ?? '',
};

registerRootComponent(
  createApp({
    ...browserServices,
    apiUrl: api,
    sentryDsn: `${standIns.replace('//', '//local@')}/sentry/1`,
    purchases: localPurchases(standIns),
    apple: localApple(standIns),
  }),
);
