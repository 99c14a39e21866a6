import { type } from 'arktype';

/** One line of a user's text. PostgreSQL stores neither a NUL nor half of a surrogate pair. */
export const Text = type('string').narrow(
  (text, ctx) =>
    !/[\p{Cc}\p{Cs}]/u.test(text) || ctx.reject({ expected: 'plain text', actual: '' }),
);
export const EntityId = type('0 < string <= 100').and(Text);
export const EntityIds = EntityId.array().atMostLength(40);
export const Uuid = type(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/).describe('a lower-case UUID');
export const Timestamp = type('string <= 40').narrow(
  (text, ctx) =>
    (/^\d{4}-\d\d-\d\dT/.test(text) && Date.parse(text) >= 0) || ctx.mustBe('an ISO 8601 time'),
);
export const Position = type("'guard' | 'forward' | 'center'");
export type Position = typeof Position.infer;
export const Tier = type("'free' | 'pro' | 'ultra'");
export type Tier = typeof Tier.infer;
export const RoundParams = type({ round: type(/^\d{1,3}$/).describe('a round number') });
export const Done = type({ ok: 'true' });
