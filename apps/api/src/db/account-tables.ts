import type {
  Consent,
  Entitlement,
  Instant,
  Plan,
  Receipt,
  RouteInput,
  Routes,
  SignInMethod,
  Subject,
} from '@notebook/domain';
import type { Generated } from 'kysely';

export interface IdentitiesTable {
  provider: SignInMethod;
  /** A phone number in E.164 form, or the platform's `sub`. */
  subject: string;
  userId: string;
  /** Apple's. It is of no use without our private key, which the database never holds. */
  refreshToken: string | null;
}

export interface SubscriptionsTable {
  store: Receipt['store'];
  purchaseId: string;
  userId: string;
  plan: Plan;
  status: Entitlement['status'];
  expiresAt: Instant;
  willRenew: boolean;
  /** When the store saw this state. */
  asOf: Instant;
  /** When to ask the store again, in case a notification was lost; null once nothing more can happen. */
  checkAfter: Instant | null;
  /** A later purchase has taken its place, for good. */
  replaced: Generated<boolean>;
}

export interface NotesTable {
  id: Generated<string>;
  subject: Subject;
  title: string;
  /** As the editor wrote it. It is sanitised on the way out. */
  bodyHtml: string;
  premium: Generated<boolean>;
  /** Null for a draft. */
  publishedAt: Generated<Instant | null>;
}

export interface AccountTables {
  identities: IdentitiesTable;
  /** `settledRevision` is null for a phone that has never reported how far it has caught up. */
  sessions: { id: Generated<string>; userId: string; expiresAt: Instant; settledRevision: number | null };
  /** All that stays of a deleted account, by which its other phones learn to clear themselves. */
  deletedAccounts: { idHash: string };
  signInCodes: { phoneHash: string; codeHash: string; expiresAt: Instant };
  throttles: { key: string; count: number; expiresAt: Instant };
  consents: { userId: string; givenBy: Consent; privacyUrl: string; termsUrl: string; givenAt: Instant };
  answerReports: RouteInput<Routes['reportAnswer']>['body'] & { userId: string; reportedAt: Instant };
  subscriptions: SubscriptionsTable;
  notes: NotesTable;
}
