import type { Tier } from '@fba/core/api/fields';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string | null;
    createdAt: Date;
    analyticsConsent: Generated<boolean>;
    tier: Generated<Tier>;
    tierExpiresAt: Date | null;
  };
  sessions: { id: Generated<string>; userId: string; expiresAt: Date };
}
