import type { Tier } from '../api/fields';

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', pro: 'Pro', ultra: 'Ultra' };

export const DRAFT_LIMITS: Record<Tier, number> = { free: 2, pro: 5, ultra: 10 };

const RANKS: Record<Tier, number> = { free: 0, pro: 1, ultra: 2 };

export const includesTier = (held: Tier, needed: Tier): boolean => RANKS[held] >= RANKS[needed];

/** A plan holds until it expires, whether or not the server can be asked. */
export function tierAt(user: { tier: Tier; tierExpiresAt: string | null }, now: number): Tier {
  return user.tierExpiresAt !== null && now < Date.parse(user.tierExpiresAt) ? user.tier : 'free';
}

export interface OptimizerLimits {
  maxChanges: number;
  mayChangeCoach: boolean;
}

export function optimizerLimits(tier: Tier, tradesAllowed: number): OptimizerLimits {
  return tier === 'ultra'
    ? { maxChanges: tradesAllowed, mayChangeCoach: true }
    : { maxChanges: Math.floor(tradesAllowed / 2), mayChangeCoach: false };
}
