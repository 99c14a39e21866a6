import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      created_at timestamptz not null,
      analytics_consent boolean not null default false,
      tier text not null default 'free' check (tier in ('free', 'pro', 'ultra')),
      tier_expires_at timestamptz,
      paid_until timestamptz
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_mails (
      token_hash text primary key,
      code_hash text not null,
      email text not null,
      attempts integer not null default 0,
      expires_at timestamptz not null
    );
    create index on sign_in_mails (email);

    create table apple_nonces (
      nonce_hash text primary key,
      expires_at timestamptz not null
    );

    create table apple_identities (
      subject text primary key,
      user_id uuid not null references users on delete cascade,
      refresh_token text
    );
    create index on apple_identities (user_id);

    create table purchases (
      store text not null check (store in ('app-store', 'google-play', 'complimentary')),
      id text not null,
      subscription_id text not null,
      replaces text,
      user_id uuid references users on delete cascade,
      product_id text,
      tier text not null check (tier in ('pro', 'ultra')),
      trial boolean not null default false,
      purchased_at timestamptz not null,
      expires_at timestamptz not null,
      refunded boolean not null default false,
      replaced boolean not null default false,
      stated_at timestamptz not null,
      renews_as text,
      grace_until timestamptz,
      renewal_stated_at timestamptz,
      primary key (store, id)
    );
    create index on purchases (user_id);
    create index on purchases (subscription_id);
    create index on purchases (replaces);

    create table usage_counts (
      day date not null,
      event text not null,
      count integer not null,
      primary key (day, event)
    );
  `.execute(db);
}
