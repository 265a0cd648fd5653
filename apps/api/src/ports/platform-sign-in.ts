import type { PlatformCredential } from '@notebook/domain';

export interface PlatformIdentity {
  /** The provider's lasting id for this person. */
  subject: string;
  displayName: string;
  /** What `revoke` needs when the account is deleted. */
  refreshToken: string | null;
}

type CredentialOf<Provider> = Extract<PlatformCredential, { provider: Provider }>;

/** Each call rejects with an `ApiError`: `invalid-token` or `service-unavailable`. */
export interface AppleSignIn {
  verify(credential: CredentialOf<'apple'>): Promise<PlatformIdentity>;
  revoke(refreshToken: string): Promise<void>;
}

export interface GoogleSignIn {
  verify(credential: CredentialOf<'google'>): Promise<PlatformIdentity>;
}
