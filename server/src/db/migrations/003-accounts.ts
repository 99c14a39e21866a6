import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      created_at timestamptz not null,
      analytics_consent boolean not null default false,
      tier text not null default 'free' check (tier in ('free', 'pro', 'ultra')),
      tier_expires_at timestamptz
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
  `.execute(db);
}
