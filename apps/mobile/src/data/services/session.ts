import type {
  Account,
  Day,
  Entitlement,
  Instant,
  Language,
  Limit,
  RouteInput,
  RouteName,
  RouteOutput,
  Routes,
  SignedIn,
} from '@notebook/domain';
import type { Live } from './live.ts';

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type CallArguments<Input> = keyof Input extends never ? [input?: CallOptions] : [input: Input & CallOptions];

/**
 * One method for each route: `api.note({ params: { id } })`, `api.account()`.
 * A refusal rejects with an `ApiError`, and no answer with an `UnreachableError`.
 */
export type Api = {
  [Name in RouteName]: (...input: CallArguments<RouteInput<Routes[Name]>>) => Promise<RouteOutput<Routes[Name]>>;
};

/** `first-launch` is `signed-out` before the intro was seen. Under `expired` all works from the phone, and nothing is sent. */
export type SessionState = 'first-launch' | 'signed-out' | 'guest' | 'signed-in' | 'expired';

export interface SessionService {
  state: Live<SessionState>;
  continueAsGuest(): Promise<void>;
  /** Whether the last session ended with its account's deletion, here or on another phone. */
  accountDeleted(): boolean;
  /** How many items a guest has on this phone. Ask what becomes of them before signing in. */
  guestWork(): number;
  /**
   * A guest's work joins the account, unless `keepWork` is false, which sets it aside until the next sign-out. If another
   * account left work that only this phone holds, it rejects with a `LeftWorkError`: ask, and repeat with `keepWork`.
   * True adds a lost account's work to this one, and false wipes it.
   */
  completeSignIn(signedIn: SignedIn, options?: { keepWork?: boolean }): Promise<void>;
  /** How many items signing out would lose, after a few seconds' try at sending them. */
  atStake(): Promise<number>;
  /** Ends the session, a guest's too, with or without a connection, and wipes the phone. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** These belong to the phone, and outlast a sign-out. */
export interface Preferences {
  introSeen: boolean;
  /** Null follows the phone. */
  language: Language | null;
}

export interface PreferencesService {
  current: Live<Preferences>;
  set(change: Partial<Preferences>): Promise<void>;
}

/** The phone's clock, corrected by the server's. */
export interface Clock {
  nowMs(): number;
  now(): Instant;
  /** In the account's time zone; for a guest, in the phone's. */
  today: Live<Day>;
}

export interface Standing {
  /** As last heard from the API; null for a guest. */
  account: Account | null;
  /** Holds until `expiresAt` plus three days unless the API says otherwise. */
  premium: boolean;
  /** Scans include today's captures that are still queued. */
  used: Record<Limit, number>;
  /** Infinite for a premium account. At 0, open the Paywall. */
  left: Record<Limit, number>;
}

export interface AccountService {
  standing: Live<Standing>;
  refresh(): Promise<void>;
  /** Takes in the reply of `updateProfile`. */
  set(account: Account): void;
  /** Takes in the reply of `redeemReceipt`. Whatever waited on a limit is then sent. */
  setEntitlement(entitlement: Entitlement): void;
}

export interface SyncStatus {
  /** `local`: nobody is signed in. `unreachable`: the phone is online, but the API does not answer. */
  state: 'local' | 'offline' | 'unreachable' | 'syncing' | 'synced';
  /** Questions, papers and captures with anything that only this phone holds. */
  unsent: number;
  /** Those among them that the API refused over a free limit. They are offered again when there is room. */
  overLimit: number;
  /** What is never sent: unsaved reviews, unconfirmed scans and practice sheets. */
  local: number;
  /** True until an account's records have been pulled once: an empty notebook may not be empty. */
  firstSync: boolean;
}

export interface SyncService {
  online: Live<boolean>;
  status: Live<SyncStatus>;
  /** Sync runs by itself. This tries everything at once, and never rejects. `endUndo` also sends the latest deletes. */
  now(options?: { endUndo?: boolean; withinMs?: number }): Promise<SyncStatus>;
}
