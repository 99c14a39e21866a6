import { storePurchases } from '@fba/billing';
import { registerRootComponent } from 'expo';
import config from './app.json';
import { createApp } from './src/create-app';
import { appleSignIn } from './src/platform/apple';
import { watchNetwork } from './src/platform/network';
import { localReminders } from './src/platform/reminders';
import { secureStore } from './src/platform/secure-store';
import { shareSheet } from './src/platform/sharing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address, and build again.');

registerRootComponent(
  createApp({
    apiUrl: apiUrl.replace(/\/$/, ''),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    secrets: secureStore,
    purchases: storePurchases(config.expo.android.package),
    apple: appleSignIn,
    reminders: localReminders,
    sharing: shareSheet,
    watchNetwork,
  }),
);
