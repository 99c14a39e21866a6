import { subscriptionRoutes } from '@fba/core/api/subscriptions';
import { appStore } from './adapters/app-store';
import { appleSignIn } from './adapters/apple';
import { googlePlay } from './adapters/google-play';
import { sentryMonitor } from './adapters/sentry';
import { smtpMailer } from './adapters/smtp';
import { connect } from './db/connection';
import type { Services } from './services';
import type { Settings } from './settings';

/** Shorter than the app's request timeout, so that the app receives the 503. */
const DATABASE_TIMEOUT_MS = 5000;

/** The real clock and the real outside services, as far as the settings name them. */
export function releaseServices(settings: Settings): Services {
  const { now } = Date;
  const services: Services = {
    db: connect(settings.DATABASE_URL, DATABASE_TIMEOUT_MS),
    now,
    jwtSecret: settings.JWT_SECRET,
    publicUrl: settings.PUBLIC_URL,
    appLink: 'fba://',
    sendMail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    log: { level: settings.LOG_LEVEL, stream: process.stdout },
    trustProxy: settings.TRUST_PROXY,
  };

  const { APPLE_BUNDLE_ID: bundleId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId } = settings;
  const { APPLE_KEY_FILE: privateKey, APPLE_ROOT_FILE: root } = settings;
  if (bundleId && teamId && keyId && privateKey) {
    services.apple = appleSignIn({ bundleId, teamId, keyId, privateKey }, now);
  }
  if (bundleId && root) services.appStore = appStore({ bundleId, root });

  const { GOOGLE_PACKAGE_NAME: packageName, GOOGLE_PUSH_EMAIL: pushEmail } = settings;
  if (packageName && pushEmail && settings.GOOGLE_KEY_FILE) {
    const pushAudience = settings.PUBLIC_URL + subscriptionRoutes.googlePlayNotification.path;
    const play = { ...settings.GOOGLE_KEY_FILE, packageName, pushEmail, pushAudience };
    services.googlePlay = googlePlay(play, now);
  }

  if (settings.SENTRY_DSN) services.monitor = sentryMonitor(settings.SENTRY_DSN);
  return services;
}
